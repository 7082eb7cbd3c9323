import { useWindowDimensions } from 'react-native';
import { GUTTER, size } from './scale';
import { useTextScale } from './textScale';

const LARGE_TEXT_SCALE = 1.3;

/** Whether parts that stand side by side should stack. */
export const useLargeText = (): boolean => useTextScale() > LARGE_TEXT_SCALE;

/** The width between the gutters, known without waiting for a layout. */
export const useContentWidth = (): number =>
  Math.min(useWindowDimensions().width, size.column) - 2 * GUTTER;
