import type { View } from 'react-native';

const DRAG_PX = 12;

// Chromium takes a quick swipe for a fling even where nothing scrolls, and
// then swallows the next tap. And a drag with a mouse would end in a click.
const claim = (vertical: boolean) => (view: View | null) => {
  const element = view as unknown as HTMLElement | null;
  let start = { clientX: 0, clientY: 0 };
  const distanceTo = ({
    clientX,
    clientY,
  }: typeof start): [along: number, across: number] => {
    const [x, y] = [
      Math.abs(clientX - start.clientX),
      Math.abs(clientY - start.clientY),
    ];
    return vertical ? [y, x] : [x, y];
  };

  element?.addEventListener('pointerdown', (event) => (start = event), true);
  element?.addEventListener('touchmove', (event) => {
    const [along, across] = distanceTo(event.touches[0] ?? start);
    if (along > across && event.cancelable) event.preventDefault();
  });
  element?.addEventListener(
    'click',
    (event) => {
      // A click by keyboard has no position.
      if (event.detail > 0 && distanceTo(event)[0] > DRAG_PX)
        event.stopPropagation();
    },
    true
  );
};

export const claimVerticalSwipes = claim(true);
export const claimSidewaysSwipes = claim(false);
