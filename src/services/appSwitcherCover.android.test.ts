import { coverInAppSwitcher } from './appSwitcherCover';

const mockSecureWindow = jest.fn();
jest.mock('expo-screen-capture/build/ExpoScreenCapture', () => ({
  preventScreenCapture: () => mockSecureWindow(),
}));

test('Android secures the window of each new activity', () => {
  jest.useFakeTimers();
  coverInAppSwitcher();
  jest.advanceTimersByTime(1000);
  coverInAppSwitcher();
  expect(mockSecureWindow).toHaveBeenCalledTimes(2);
});
