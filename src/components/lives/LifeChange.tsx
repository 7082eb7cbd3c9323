import { useEffect, useEffectEvent, useMemo, type ReactElement } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import type { LifeState } from '../../rules/lives';
import { useTheme } from '../../theme/context';
import { duration, space } from '../../theme/scale';
import { animate, keyframes, useAnimatedValue } from '../motion';
import { LifeArt, type LifeArtProps } from './LifeArt';
import { LIFE_STYLE_FACTS } from './lifeStyles';
import { LOSS_EFFECTS } from './lossEffects';

const RANK: Record<LifeState, number> = { spent: 0, half: 1, full: 2 };
const SPARK_SPREAD = [-0.45, 0.1, 0.4];

interface LifeChangeProps extends LifeArtProps {
  from: LifeState;
  onEnd: () => void;
}

/** One life on its way from one state to another. */
export const LifeChange = ({
  from,
  state,
  onEnd,
  ...art
}: LifeChangeProps): ReactElement => {
  const { lifeStyle, width, height } = art;
  const { radius } = useTheme();
  const isLoss = RANK[state] < RANK[from];
  const [greater, lesser] = isLoss ? [from, state] : [state, from];
  const progress = useAnimatedValue(isLoss ? 0 : 1);
  const effect = useMemo(
    () => LOSS_EFFECTS[lifeStyle](progress, { width, height }, lesser),
    [lifeStyle, progress, width, height, lesser]
  );

  const end = useEffectEvent(onEnd);
  useEffect(() => {
    animate(progress, isLoss ? 1 : 0, {
      ms: 2 * duration.normal,
      linear: true,
      onEnd: () => end(),
    });
    return () => progress.stopAnimation();
  }, [progress, isLoss]);

  return (
    <View testID="life-change" style={{ width, height }}>
      <Animated.View style={effect.remains}>
        <LifeArt {...art} state={lesser} />
      </Animated.View>
      {effect.pieces.map(({ side, window, picture }) => {
        const left = side === 'right' ? width / 2 : 0;
        return (
          <Animated.View
            key={side}
            style={[
              styles.window,
              { left, width: side === 'whole' ? width : width / 2, height },
              window,
            ]}
          >
            <Animated.View style={[{ width, marginLeft: -left }, picture]}>
              <LifeArt {...art} state={greater} />
            </Animated.View>
          </Animated.View>
        );
      })}
      {SPARK_SPREAD.map((spread) => (
        <Animated.View
          key={spread}
          style={[
            styles.spark,
            {
              borderRadius: radius.pill,
              backgroundColor: LIFE_STYLE_FACTS[lifeStyle].light,
              opacity: keyframes(progress, { 0.1: 0, 0.3: 1, 1: 0 }),
              transform: [
                {
                  translateX: keyframes(progress, {
                    0.1: 0,
                    1: spread * width,
                  }),
                },
                {
                  translateY: keyframes(progress, {
                    0.1: 0,
                    1: effect.sparkFall * height * (1 - Math.abs(spread)),
                  }),
                },
              ],
            },
          ]}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  window: { position: 'absolute', top: 0, overflow: 'hidden' },
  spark: {
    position: 'absolute',
    top: '45%',
    left: '50%',
    width: space.xs,
    height: space.xs,
  },
});
