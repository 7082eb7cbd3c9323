import { useWindowDimensions, type TextStyle } from 'react-native';
import type { TypeStyle } from './theme';

/** The reader's text size, where 1 is the standard. */
export const useTextScale = (): number => useWindowDimensions().fontScale;

/** A phone scales text by itself, so there is nothing to add. */
export const scaledType = (
  _type: TypeStyle,
  _maxScale?: number
): TextStyle | undefined => undefined;
