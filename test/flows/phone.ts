// Stand-ins for the parts of a phone that a rendered test has to operate.
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ActionSheetIOS, BackHandler, Platform } from 'react-native';

let backListeners = [];
let shownOnIos;

beforeEach(() => {
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_name, listener) => {
      backListeners.unshift(listener);
      return {
        remove: () =>
          (backListeners = backListeners.filter((other) => other !== listener)),
      };
    });
  jest
    .spyOn(ActionSheetIOS, 'showActionSheetWithOptions')
    .mockImplementation(
      ({ options }, onPick) => (shownOnIos = { options, onPick })
    );
});

/** The newest listener is asked first, as on Android. */
export const backButton = {
  press: () =>
    act(async () => void backListeners.some((listener) => listener())),
};

export const actionSheet = {
  choose: async (label: string) => {
    if (Platform.OS === 'ios')
      return act(async () =>
        shownOnIos.onPick(shownOnIos.options.indexOf(label))
      );
    // Android's sheet takes no press until it has slid in.
    await waitFor(
      () => {
        const choice = screen.queryByText(label);
        if (choice) fireEvent.press(choice);
        expect(screen.queryByText('Cancel')).toBeNull();
      },
      { timeout: 10_000 }
    );
  },
};
