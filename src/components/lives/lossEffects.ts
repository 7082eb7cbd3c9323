import type { Animated, ViewStyle } from 'react-native';
import type { LifeState } from '../../rules/lives';
import type { LifeStyle } from '../../rules/types';
import { keyframes } from '../motion';
import type { Size } from './lifeStyles';

type Motion = Animated.WithAnimatedObject<ViewStyle>;

/** A window onto the life that is going, moving apart from what it shows. */
export interface Piece {
  side: 'whole' | 'left' | 'right';
  window: Motion;
  picture?: Motion;
}

/** How a life is lost as progress runs from 0 to 1. Run backwards, it returns. */
export interface LossEffect {
  /** The lesser life, which stays. */
  remains: Motion;
  pieces: Piece[];
  /** How far sparks travel, in heights of the life; negative is upward. */
  sparkFall: number;
}

type Effect = (
  progress: Animated.Value,
  size: Size,
  remains: LifeState
) => LossEffect;

const burnDown: Effect = (progress, { height }) => ({
  remains: { opacity: keyframes(progress, { 0.15: 0, 0.6: 1 }) },
  pieces: [
    {
      side: 'whole',
      window: {
        opacity: keyframes(progress, { 0.5: 1, 0.85: 0 }),
        // The flame flares, then sinks down the stick.
        transform: [
          {
            translateY: keyframes(progress, {
              0: 0,
              0.15: -0.05 * height,
              0.85: 0.25 * height,
            }),
          },
          { scaleY: keyframes(progress, { 0: 1, 0.15: 1.1, 0.85: 0.5 }) },
          { scaleX: keyframes(progress, { 0: 1, 0.15: 1.2, 0.85: 0.7 }) },
        ],
      },
    },
  ],
  sparkFall: -0.5,
});

const drain: Effect = (progress, { height }, remains) => ({
  // An empty glass is drawn turned over, so it starts upright.
  remains:
    remains === 'spent'
      ? {
          transform: [
            { rotate: keyframes(progress, { 0.55: '-180deg', 1: '0deg' }) },
          ],
        }
      : {},
  pieces: [
    {
      side: 'whole',
      window: {
        opacity: keyframes(progress, { 0.45: 1, 0.55: 0 }),
        transform: [
          {
            translateY: keyframes(progress, {
              0: 0.1 * height,
              0.5: 0.56 * height,
            }),
          },
        ],
      },
      picture: {
        transform: [
          {
            translateY: keyframes(progress, {
              0: -0.1 * height,
              0.5: -0.56 * height,
            }),
          },
        ],
      },
    },
  ],
  sparkFall: 0.3,
});

const halves = (move: (direction: number) => Motion): Piece[] => [
  { side: 'left', window: move(-1) },
  { side: 'right', window: move(1) },
];

const snap: Effect = (progress, { width }) => ({
  remains: { opacity: keyframes(progress, { 0.2: 0, 0.6: 1 }) },
  pieces: halves((direction) => ({
    opacity: keyframes(progress, { 0.35: 1, 0.75: 0 }),
    transform: [
      {
        translateX: keyframes(progress, {
          0.1: 0,
          0.3: direction * 0.25 * width,
          0.75: direction * 0.4 * width,
        }),
      },
      {
        translateY: keyframes(progress, {
          0: 0,
          0.1: 0.06 * width,
          0.35: -0.25 * width,
          0.75: 0,
        }),
      },
      {
        rotate: keyframes(progress, {
          0.1: '0deg',
          0.75: `${direction * 70}deg`,
        }),
      },
    ],
  })),
  sparkFall: -0.25,
});

const crack: Effect = (progress, { width }) => ({
  remains: { opacity: keyframes(progress, { 0.3: 0, 0.55: 1 }) },
  pieces: halves((direction) => ({
    opacity: keyframes(progress, { 0.55: 1, 0.95: 0 }),
    // It shivers as one, splits, then falls.
    transform: [
      {
        translateX: keyframes(progress, {
          0: 0,
          0.08: -3,
          0.16: 3,
          0.24: -2,
          0.3: 0,
          0.4: direction * 0.08 * width,
          1: direction * 0.16 * width,
        }),
      },
      {
        translateY: keyframes(progress, {
          0.4: 0,
          0.65: 0.15 * width,
          1: 0.65 * width,
        }),
      },
      {
        rotate: keyframes(progress, { 0.3: '0deg', 1: `${direction * 24}deg` }),
      },
    ],
  })),
  sparkFall: 0.55,
});

export const LOSS_EFFECTS: Record<LifeStyle, Effect> = {
  matches: burnDown,
  wine: drain,
  chips: snap,
  rubies: crack,
};
