import type { ReactElement } from 'react';
import { LinearGradient, RadialGradient, Stop } from 'react-native-svg';
import type { LifeState } from '../../../rules/lives';

export interface DrawingProps {
  state: LifeState;
  /** Starts every gradient and clip id: on the web they share one document. */
  id: string;
}

export type Stops = readonly (readonly [
  offset: number,
  color: string,
  opacity?: number,
])[];

const toStops = (stops: Stops): ReactElement[] =>
  stops.map(([offset, color, opacity = 1]) => (
    <Stop
      key={offset}
      offset={offset}
      stopColor={color}
      stopOpacity={opacity}
    />
  ));

const DIRECTIONS = {
  down: { x2: 0, y2: 1 },
  across: { x2: 1, y2: 0 },
  diagonal: { x2: 1, y2: 1 },
};

// These are functions, not components: on a phone a gradient reads its stops
// straight from its children.

/** A gradient over the box of whatever it fills. */
export const blend = (
  id: string,
  stops: Stops,
  direction: keyof typeof DIRECTIONS = 'down'
): ReactElement => (
  <LinearGradient id={id} x1={0} y1={0} {...DIRECTIONS[direction]}>
    {toStops(stops)}
  </LinearGradient>
);

export const halo = (
  id: string,
  color: string,
  strength: number
): ReactElement => (
  <RadialGradient id={id}>
    {toStops([
      [0, color, strength],
      [0.55, color, strength / 4],
      [1, color, 0],
    ])}
  </RadialGradient>
);

export const url = (id: string): string => `url(#${id})`;
