import { useRef, type ReactElement, type ReactNode } from 'react';
import {
  Animated,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import { rememberOpener } from './layers/layers';
import { mayMove, spring, useAnimatedValue } from './motion';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'children' | 'onPress'
> {
  onPress: () => void;
  /** How far it shrinks under the finger. Wide parts shrink less. */
  pressedScale?: number;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

const PRESSED_OPACITY = 0.7;

/** Everything that can be tapped. It is a button unless given another role. */
export const Touchable = ({
  onPress,
  onLongPress,
  pressedScale = 0.97,
  disabled,
  style,
  ...props
}: TouchableProps): ReactElement => {
  const view = useRef<View>(null);
  const held = useRef(false);
  const scale = useAnimatedValue(1);
  const opacity = useAnimatedValue(1);

  return (
    <AnimatedPressable
      ref={view}
      role="button"
      disabled={disabled}
      onPress={() => {
        rememberOpener(view);
        onPress();
      }}
      onLongPress={
        onLongPress &&
        ((event) => {
          held.current = true;
          rememberOpener(view);
          onLongPress(event);
        })
      }
      onTouchEnd={(event) => {
        // Or a browser would click on whatever the hold has just opened.
        if (held.current) event.preventDefault();
        held.current = false;
      }}
      onPressIn={() =>
        mayMove()
          ? spring(scale, pressedScale)
          : opacity.setValue(PRESSED_OPACITY)
      }
      onPressOut={() => {
        opacity.setValue(1);
        spring(scale, 1);
      }}
      style={[
        style,
        { opacity, transform: [{ scale }] },
        disabled === true && styles.disabled,
      ]}
      {...props}
    />
  );
};

const styles = StyleSheet.create({ disabled: { opacity: 0.45 } });
