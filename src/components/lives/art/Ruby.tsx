import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { Broken } from './Broken';
import type { DrawingProps } from './paint';
import facets from './rubyFacets.json';

const OUTLINE =
  'M60 30L68 20L81 15L94 17L105 26L110 40L108.5 56L101 71L89.5 85L75.5 97.5L60 108L44.5 97.5L30.5 85L19 71L11.5 56L10 40L15 26L26 17L39 15L52 20Z';
const TABLE = 'M60 46L77 34L90 39L91 54L79 71L60 86L41 71L29 54L30 39L43 34Z';
const PRONGS =
  'M60 46V30M77 34L81 15M43 34L39 15M90 39L105 26M30 39L15 26M91 54L108.5 56M29 54L11.5 56M79 71L89.5 85M41 71L30.5 85M60 86V108';
const SPARKLES =
  'M30 25Q31.1 34.9 41 36Q31.1 37.1 30 47Q28.9 37.1 19 36Q28.9 34.9 30 25ZM86 70Q86.4 73.6 90 74Q86.4 74.4 86 78Q85.6 74.4 82 74Q85.6 73.6 86 70Z';
const CRACK = 'M60 30L54 45L66 57L55 72L64 85L58 96L60 108';
const SETTING = '#7D786F';

/** Facets of one shade share a path, which keeps a row of ten light to draw. */
const Gem = ({ shade }: { shade: 'lit' | 'dead' }): ReactElement => (
  <>
    {facets.map((facet) => (
      <Path
        key={facet.lit}
        d={facet.path}
        fill={facet[shade]}
        stroke={facet[shade]}
        strokeWidth={0.6}
        strokeLinejoin="round"
      />
    ))}
    <Path
      d={OUTLINE + TABLE}
      fill="none"
      stroke={shade === 'lit' ? '#FF9DAE' : SETTING}
      strokeOpacity={0.7}
      strokeWidth={0.9}
      strokeLinejoin="round"
    />
    {shade === 'lit' && <Path d={SPARKLES} fill="#FFFFFF" />}
  </>
);

export const Ruby = ({ state, id }: DrawingProps): ReactElement => {
  switch (state) {
    case 'full':
      return <Gem shade="lit" />;
    case 'half':
      return (
        <Broken
          id={id}
          crack={CRACK}
          crackColor="#FFB8C4"
          living={<Gem shade="lit" />}
          dead={<Gem shade="dead" />}
        />
      );
    case 'spent':
      return (
        <>
          <Path
            d={OUTLINE}
            fill="none"
            stroke={SETTING}
            strokeWidth={2.8}
            strokeLinejoin="round"
          />
          <Path
            d={TABLE + PRONGS}
            fill="none"
            stroke={SETTING}
            opacity={0.5}
            strokeLinejoin="round"
          />
        </>
      );
  }
};
