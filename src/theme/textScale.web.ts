import type { TextStyle } from 'react-native';
import type { TypeStyle } from './theme';

// The browser's font-size setting stands for the phone's text size.
const TEXT_SCALE =
  parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;

export const useTextScale = (): number => TEXT_SCALE;

export const scaledType = (
  type: TypeStyle,
  maxScale = Infinity
): TextStyle | undefined => {
  const scale = Math.min(TEXT_SCALE, maxScale);
  return scale === 1
    ? undefined
    : { fontSize: type.fontSize * scale, lineHeight: type.lineHeight * scale };
};
