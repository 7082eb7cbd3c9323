import type { ReactElement } from 'react';
import { Animated, StyleSheet, useWindowDimensions, View } from 'react-native';
import { create } from 'zustand';
import type { Person } from '../../rules/types';
import { selectAllows, useAllows } from '../../store/selectors';
import { useStore } from '../../store/state';
import { THEMES, useTheme } from '../../theme/context';
import { duration, space } from '../../theme/scale';
import { keyframes, mayMove, useEntrance } from '../motion';

const PIECES = 14;
const GOLDEN_RATIO = 0.618;

const useThrown = create<boolean>(() => false);

export const throwConfetti = (person: Person): void => {
  if (mayMove() && selectAllows(useStore.getState(), 'jokes', person))
    useThrown.setState(true);
};

const Burst = (): ReactElement => {
  const { width, height } = useWindowDimensions();
  const { colors } = THEMES[useTheme().name].stage;
  const inks = [colors.gain, colors.lastChance, colors.loss];
  const progress = useEntrance({
    ms: 3 * duration.slow,
    linear: true,
    onEnd: () => useThrown.setState(false),
  });

  return (
    <View testID="confetti" aria-hidden style={styles.sky}>
      {Array.from({ length: PIECES }, (_, index) => {
        const sideways = (index / (PIECES - 1) - 0.5) * width;
        const lift = (0.08 + 0.14 * ((index * GOLDEN_RATIO) % 1)) * height;
        const style = {
          backgroundColor: inks[index % inks.length],
          opacity: keyframes(progress, { 0.7: 1, 1: 0 }),
          transform: [
            {
              translateX: keyframes(progress, {
                0: 0,
                0.3: sideways * 0.7,
                1: sideways,
              }),
            },
            {
              translateY: keyframes(progress, {
                0: 0,
                0.15: -0.8 * lift,
                0.3: -lift,
                0.5: -0.8 * lift,
                1: 0.2 * height - lift,
              }),
            },
            {
              rotate: keyframes(progress, {
                0: '0deg',
                1: `${sideways * 4}deg`,
              }),
            },
          ],
        };
        return <Animated.View key={index} style={[styles.piece, style]} />;
      })}
    </View>
  );
};

export const Confetti = (): ReactElement | null => {
  const allowed = useAllows('jokes');
  return useThrown() && allowed ? <Burst /> : null;
};

const styles = StyleSheet.create({
  sky: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  piece: {
    position: 'absolute',
    top: '30%',
    left: '50%',
    width: space.s,
    height: space.m,
  },
});
