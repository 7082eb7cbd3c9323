import { useMemo, type ReactElement } from 'react';
import { Animated, Pressable } from 'react-native';
import { mayMove, spring, useAnimatedValue } from '../motion';
import { PRESSED_OPACITY, type SpringyProps } from './pressProps';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

/** A pressable that springs under the finger. */
export const Springy = ({
  pressedScale,
  style,
  ...props
}: SpringyProps): ReactElement => {
  const scale = useAnimatedValue(1);
  const opacity = useAnimatedValue(1);
  const motion = useMemo(
    () => ({ opacity, transform: [{ scale }] }),
    [opacity, scale]
  );
  return (
    <AnimatedPressable
      onPressIn={() =>
        mayMove()
          ? spring(scale, pressedScale)
          : opacity.setValue(PRESSED_OPACITY)
      }
      onPressOut={() => {
        opacity.setValue(1);
        spring(scale, 1);
      }}
      style={[motion, style]}
      {...props}
    />
  );
};
