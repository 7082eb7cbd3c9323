import { memo, useDeferredValue, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { lifeStates } from '../../rules/lives';
import type { LifeStyle } from '../../rules/types';
import { describeLives } from '../../rules/wording';
import { useSetting } from '../../store/selectors';
import { useTheme } from '../../theme/context';
import { centered, space } from '../../theme/scale';
import { arrangeLives } from './arrangement';
import { Backdrop } from './Backdrop';
import { Life } from './Life';
import { artBox, type Size } from './lifeStyles';

interface LivesRowProps extends Size {
  /** Whose lives these are. A sample has no name, and is not read out. */
  name?: string;
  lives: number;
  maxLives: number;
  /** The chosen style, unless given. */
  lifeStyle?: LifeStyle;
  /** Draws another number than the true one, to act out how it came about. */
  drawnAs?: number;
}

/** A person's lives, composed to fill the given room. It belongs on a stage. */
export const LivesRow = memo(function LivesRow({
  name,
  lives,
  maxLives,
  width,
  height,
  ...props
}: LivesRowProps): ReactElement {
  const { pixelated } = useTheme();
  const chosenStyle = useSetting('lifeStyle');
  const lifeStyle = props.lifeStyle ?? chosenStyle;
  // The new count is painted first; the drawing then acts it out.
  const drawnLives = useDeferredValue(props.drawnAs ?? lives);
  const room = { width: width - 2 * space.s, height: height - 2 * space.s };
  const { perRow, gap, ...size } = arrangeLives(
    maxLives,
    artBox(lifeStyle, pixelated),
    room,
    pixelated
  );

  return (
    <View
      {...(name === undefined
        ? { 'aria-hidden': true }
        : {
            accessible: true,
            role: 'img',
            'aria-label': `${name}, ${describeLives(lives, maxLives)}`,
          })}
      style={[centered, { width, height }]}
    >
      {(pixelated || drawnLives > 0) && (
        <Backdrop lifeStyle={lifeStyle} width={width} height={height} />
      )}
      <View
        style={[
          styles.lives,
          { columnGap: gap, width: perRow * (size.width + gap) - gap + 1 },
        ]}
      >
        {lifeStates(drawnLives, maxLives).map((state, index) => (
          <Life
            key={`${maxLives} ${index}`}
            lifeStyle={lifeStyle}
            state={state}
            {...size}
          />
        ))}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  lives: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
