import type { ViewStyle } from 'react-native';

export const space = {
  hair: 2,
  xs: 4,
  s: 8,
  m: 12,
  l: 16,
  xl: 20,
  xxl: 24,
} as const;

export const GUTTER = space.l;

export const size = {
  /** The smallest thing that can be tapped. */
  target: 44,
  button: 52,
  action: 56,
  tile: 32,
  dot: 10,
  line: 1,
  column: 560,
} as const;

export const iconSize = { small: 16, medium: 20, large: 24 } as const;

export const duration = { quick: 200, normal: 300, slow: 400 } as const;

/** Keeps content phone-wide on a tablet or a desktop. */
export const column: ViewStyle = {
  width: '100%',
  maxWidth: size.column,
  alignSelf: 'center',
};

export const row: ViewStyle = { flexDirection: 'row', alignItems: 'center' };

export const centered: ViewStyle = {
  alignItems: 'center',
  justifyContent: 'center',
};
