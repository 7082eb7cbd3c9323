import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';
import { Broken } from './Broken';
import { blend, url, type DrawingProps } from './paint';

const SPADE =
  'M60 39.5C64 46.5 75 51.5 75 60C75 64.5 71.7 67.5 67.8 67.5C65.2 67.5 63 66.3 61.6 64.3C61.8 68.5 63 71.3 65.5 73.5H54.5C57 71.3 58.2 68.5 58.4 64.3C57 66.3 54.8 67.5 52.2 67.5C48.3 67.5 45 64.5 45 60C45 51.5 56 46.5 60 39.5Z';
const INSERTS =
  'M50 10A48 48 0 0 1 70 10L68 21.4A36.5 36.5 0 0 0 52 21.4ZM95.7 24.9A48 48 0 0 1 105.6 42.2L94.8 46.1A36.5 36.5 0 0 0 86.9 32.3ZM105.6 71.8A48 48 0 0 1 95.7 89.1L86.9 81.7A36.5 36.5 0 0 0 94.8 67.9ZM70 104A48 48 0 0 1 50 104L52 92.6A36.5 36.5 0 0 0 68 92.6ZM24.3 89.1A48 48 0 0 1 14.4 71.8L25.2 67.9A36.5 36.5 0 0 0 33.1 81.7ZM14.4 42.2A48 48 0 0 1 24.3 24.9L33.1 32.3A36.5 36.5 0 0 0 25.2 46.1Z';
const STUDS =
  'M82.5 18L83 21.9L79.5 23.2L78.9 19.5ZM105 57L101.9 59.3L99 57L101.9 54.7ZM82.5 96L78.9 94.5L79.5 90.8L83 92.1ZM37.5 96L37 92.1L40.5 90.8L41.1 94.5ZM15 57L18.1 54.7L21 57L18.1 59.3ZM37.5 18L41.1 19.5L40.5 23.2L37 21.9Z';
const EMPTY_SPOT =
  'M43.5 17.1A46 46 0 0 1 76.5 17.1M89 24.3A46 46 0 0 1 105.4 52.8M105.4 67.2A46 46 0 0 1 89 95.8M76.5 102.9A46 46 0 0 1 43.5 102.9M31 95.8A46 46 0 0 1 14.6 67.2M14.6 52.8A46 46 0 0 1 31 24.3';
const CRACK = 'M64.5 9L64 14L56 31L66 44L55 60L65 75L57 90L62 104L61 111';
const FELT = '#7D786F';

const IN_PLAY = {
  face: ['#4482F7', '#15349A'],
  rim: '#0F2468',
  well: '#132C85',
  insert: '#F7F3E8',
  rimInsert: '#A9A79F',
  metal: ['#FFF0BE', '#C8922F'],
} as const;
const OUT_OF_PLAY = {
  face: ['#45413B', '#262421'],
  rim: '#1C1A18',
  well: '#211F1C',
  insert: FELT,
  rimInsert: '#4A4640',
  metal: ['#7D786F', '#55514A'],
} as const;

const Face = ({
  id,
  inks,
}: {
  id: string;
  inks: typeof IN_PLAY | typeof OUT_OF_PLAY;
}): ReactElement => (
  <>
    {blend(
      `${id}face`,
      [
        [0.1, inks.face[0]],
        [0.9, inks.face[1]],
      ],
      'diagonal'
    )}
    {blend(
      `${id}metal`,
      [
        [0.1, inks.metal[0]],
        [0.8, inks.metal[1]],
      ],
      'diagonal'
    )}
    <Circle cx={60} cy={63} r={48} fill={inks.rim} />
    <Path d={INSERTS} transform="translate(0 6)" fill={inks.rimInsert} />
    <Circle cx={60} cy={57} r={48} fill={url(`${id}face`)} />
    <Path d={INSERTS} fill={inks.insert} />
    <Circle
      cx={60}
      cy={57}
      r={32.3}
      fill="none"
      stroke={inks.insert}
      strokeWidth={1.3}
      strokeDasharray="4.6 3.856"
      opacity={0.75}
    />
    <Circle
      cx={60}
      cy={57}
      r={27}
      fill={inks.well}
      stroke={url(`${id}metal`)}
      strokeWidth={2.4}
    />
    <Path d={SPADE + STUDS} fill={url(`${id}metal`)} />
  </>
);

export const CasinoChip = ({ state, id }: DrawingProps): ReactElement => {
  const living = <Face id={id} inks={IN_PLAY} />;
  switch (state) {
    case 'full':
      return living;
    case 'half':
      return (
        <Broken
          id={id}
          crack={CRACK}
          crackColor="#BFD3FF"
          living={living}
          dead={<Face id={`${id}dead`} inks={OUT_OF_PLAY} />}
        />
      );
    case 'spent':
      return (
        <>
          <Path
            d={EMPTY_SPOT}
            fill="none"
            stroke={FELT}
            strokeWidth={3}
            strokeLinecap="round"
          />
          <Circle
            cx={60}
            cy={60}
            r={27}
            fill="none"
            stroke={FELT}
            opacity={0.55}
          />
          <Path
            d={SPADE}
            transform="translate(0 3)"
            fill={FELT}
            opacity={0.5}
          />
        </>
      );
  }
};
