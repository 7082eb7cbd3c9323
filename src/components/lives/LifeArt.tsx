import { memo, useId, type ReactElement } from 'react';
import { Svg } from 'react-native-svg';
import type { LifeState } from '../../rules/lives';
import type { LifeStyle } from '../../rules/types';
import { useTheme } from '../../theme/context';
import { CasinoChip } from './art/CasinoChip';
import { Match } from './art/Match';
import { Ruby } from './art/Ruby';
import { spritePaths } from './art/spritePaths';
import { WineGlass } from './art/WineGlass';
import { artBox, type Size } from './lifeStyles';

const DRAWINGS = {
  matches: Match,
  chips: CasinoChip,
  wine: WineGlass,
  rubies: Ruby,
};

export interface LifeArtProps extends Size {
  lifeStyle: LifeStyle;
  state: LifeState;
}

/** One life, standing still. */
export const LifeArt = memo(function LifeArt({
  lifeStyle,
  state,
  width,
  height,
}: LifeArtProps): ReactElement {
  const { pixelated } = useTheme();
  const id = useId();
  const box = artBox(lifeStyle, pixelated);
  const Drawing = DRAWINGS[lifeStyle];
  return (
    <Svg
      width={width}
      height={height}
      viewBox={`0 0 ${box.width} ${box.height}`}
    >
      {pixelated ? (
        spritePaths(lifeStyle, state)
      ) : (
        <Drawing state={state} id={id} />
      )}
    </Svg>
  );
});
