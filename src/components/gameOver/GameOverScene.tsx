import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { Animated, StyleSheet, useWindowDimensions, View } from 'react-native';
import { daysTogether } from '../../rules/dates';
import type { Person } from '../../rules/types';
import { readToll } from '../../store/archive';
import { useAllows, useToday } from '../../store/selectors';
import { useHistoryQuery } from '../../store/useHistoryQuery';
import { useTheme } from '../../theme/context';
import { useContentWidth } from '../../theme/layout';
import { duration, space } from '../../theme/scale';
import { Card } from '../Card';
import { Figures, tollFigures } from '../Figures';
import { Joke } from '../Joke';
import { LivesRow } from '../lives/LivesRow';
import { keyframes, mayMove, useEntrance } from '../motion';
import { Text } from '../Text';

const REVEAL_MS = 4 * duration.slow;
const LIVES_SHARE_OF_WINDOW = 0.19;

/** The last life goes out once more, for the whole screen to see. */
const useLastLife = (): number => {
  const [lives, setLives] = useState(() => (mayMove() ? 1 : 0));
  useEffect(() => {
    const timer = setTimeout(() => setLives(0), duration.quick);
    return () => clearTimeout(timer);
  }, []);
  return lives;
};

const useReveal = (
  pixelated: boolean
): Record<'title' | 'words' | 'toll', object> => {
  const progress = useEntrance({ ms: REVEAL_MS, linear: true });
  return useMemo(() => {
    const riseAt = (start: number): object => ({
      opacity: keyframes(progress, { [start]: 0, [start + 0.25]: 1 }),
      transform: [
        {
          translateY: keyframes(progress, {
            [start]: space.l,
            [start + 0.12]: space.xs,
            [start + 0.25]: 0,
          }),
        },
      ],
    });
    // The arcade title drops, bounces and blinks; its words just switch on.
    const drop = {
      opacity: keyframes(progress, {
        0: 0,
        0.1: 1,
        0.6: 1,
        0.62: 0.2,
        0.7: 0.2,
        0.72: 1,
        0.8: 1,
        0.82: 0.2,
        0.9: 0.2,
        0.92: 1,
      }),
      transform: [
        {
          translateY: keyframes(progress, {
            0: -160,
            0.3: 0,
            0.4: -20,
            0.5: 0,
          }),
        },
      ],
    };
    const switchOnAt = (start: number): object => ({
      opacity: keyframes(progress, { [start]: 0, [start + 0.01]: 1 }),
    });
    return pixelated
      ? { title: drop, words: switchOnAt(0.5), toll: switchOnAt(0.65) }
      : { title: riseAt(0.15), words: riseAt(0.4), toll: riseAt(0.6) };
  }, [progress, pixelated]);
};

/** Emblem, words, figures: staged, or in safety mode plain and still. */
export const GameOverScene = ({ person }: { person: Person }): ReactElement => {
  const { pixelated } = useTheme();
  const staged = useAllows('graves');
  const width = useContentWidth();
  const height = Math.round(
    useWindowDimensions().height * LIVES_SHARE_OF_WINDOW
  );
  const days = daysTogether(person.startDate, useToday());
  const toll = useHistoryQuery(readToll, person.id).value;
  const drawnLives = useLastLife();
  const reveal = useReveal(pixelated);
  const loud = staged && pixelated;
  const topCause = toll?.topCause ?? null;

  return (
    <View style={styles.scene}>
      <LivesRow
        name={person.name}
        lives={0}
        drawnAs={drawnLives}
        maxLives={person.maxLives}
        width={width}
        height={height}
      />
      <Animated.View style={reveal.title}>
        <Text
          role="heading"
          aria-level={1}
          variant={staged ? 'banner' : 'title'}
          tone={loud ? 'loss' : 'text'}
          center
          style={loud && styles.arcadeTitle}
        >
          {staged ? 'Game over' : 'No lives left'}
        </Text>
      </Animated.View>
      <Animated.View style={[styles.words, reveal.words]}>
        <Text variant="strong" center>
          {staged
            ? `${person.name} is out of lives.`
            : 'Take your time. Nothing has to be decided now.'}
        </Text>
        <Joke occasion="gameOver" about={person} />
      </Animated.View>
      <Animated.View style={reveal.toll}>
        <Card>
          <Figures
            variant="heading"
            figures={[
              ...tollFigures(days, toll?.livesLost ?? '–'),
              ...(topCause === null
                ? []
                : [{ value: topCause, caption: 'top cause' }]),
            ]}
          />
        </Card>
      </Animated.View>
    </View>
  );
};

const styles = StyleSheet.create({
  scene: { flexGrow: 1, justifyContent: 'center', gap: space.l },
  words: { gap: space.xs, paddingBottom: space.s },
  // Narrow enough to break after "GAME".
  arcadeTitle: { alignSelf: 'center', width: 280 },
});
