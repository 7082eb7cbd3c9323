import * as ScreenCapture from 'expo-screen-capture';
import { coverInAppSwitcher } from './appSwitcherCover';

jest.mock('expo-screen-capture', () => ({
  enableAppSwitcherProtectionAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
}));

test('iOS blurs the app switcher fully and still allows screenshots', () => {
  coverInAppSwitcher();
  expect(ScreenCapture.enableAppSwitcherProtectionAsync).toHaveBeenCalledWith(
    1
  );
  expect(ScreenCapture.preventScreenCaptureAsync).not.toHaveBeenCalled();
});
