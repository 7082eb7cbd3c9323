import { AppState } from 'react-native';

export const onForeground = (listener: () => void): void => {
  AppState.addEventListener('change', (status) => {
    if (status === 'active') listener();
  });
};
