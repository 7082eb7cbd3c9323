import type { View } from 'react-native';

// Chromium takes a quick swipe for a fling even where nothing scrolls, and
// then swallows the next tap as the one that stops it.
const claim = (vertical: boolean) => (view: View | null) => {
  const element = view as unknown as HTMLElement | null;
  let start: Touch | undefined;
  element?.addEventListener(
    'touchstart',
    ({ touches }) => (start = touches[0]),
    { passive: true }
  );
  element?.addEventListener('touchmove', (event) => {
    const now = event.touches[0];
    if (!start || !now || !event.cancelable) return;
    const movedVertically =
      Math.abs(now.clientY - start.clientY) >
      Math.abs(now.clientX - start.clientX);
    if (movedVertically === vertical) event.preventDefault();
  });
};

export const claimVerticalSwipes = claim(true);
export const claimSidewaysSwipes = claim(false);
