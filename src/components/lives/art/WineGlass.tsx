import type { ReactElement } from 'react';
import { Ellipse, G, Path } from 'react-native-svg';
import { blend, url, type DrawingProps } from './paint';

const BOWL =
  'M19.5 6C15.5 18 11 30 11 42C11 59 23 70 38 70C53 70 65 59 65 42C65 30 60.5 18 56.5 6';
const RIM = 'M19.5 6A18.5 3 0 0 0 56.5 6A18.5 3 0 0 0 19.5 6';
const FOOT = 'M18 114.5A20 3.6 0 0 0 58 114.5A20 3.6 0 0 0 18 114.5';
const STEM =
  'M29.5 68.8Q38 71 46.5 68.8C41.5 72 39.6 75 39.6 82V103C39.6 110 42 112 48 114.2Q38 116.2 28 114.2C34 112 36.4 110 36.4 103V82C36.4 75 34.5 72 29.5 68.8Z';
const GLINT =
  'M22.5 14C18.5 25 16 34 16.3 43C16.5 49 18.5 54 22 58C20 53 19.2 48 19.3 42.5C19.4 33 20.5 24 22.5 14Z';

const POURS = {
  full: {
    level: 19,
    radius: 20.8,
    body: 'M17.2 19C14.9 26.5 13.2 34 13.2 42C13.2 57.5 24.2 67.6 38 67.6C51.8 67.6 62.8 57.5 62.8 42C62.8 34 61.1 26.5 58.8 19Z',
  },
  half: {
    level: 45,
    radius: 24.6,
    body: 'M13.3 45C14.5 58.7 25 67.6 38 67.6C51 67.6 61.5 58.7 62.7 45Z',
  },
};

const Glass = ({
  color,
  shine,
}: {
  color: string;
  shine: number;
}): ReactElement => (
  <>
    <Path d={STEM} fill={color} opacity={0.7} />
    <Path
      d={BOWL + RIM + FOOT}
      fill={color}
      fillOpacity={0.07}
      stroke={color}
      strokeOpacity={0.8}
      strokeWidth={1.4}
    />
    <Path d={GLINT} fill="#FFFFFF" opacity={shine} />
  </>
);

export const WineGlass = ({ state, id }: DrawingProps): ReactElement => {
  if (state === 'spent') {
    return (
      <G transform="rotate(180 38 60)">
        <Glass color="#8F897E" shine={0.15} />
      </G>
    );
  }
  const { level, radius, body } = POURS[state];
  return (
    <>
      {blend(
        `${id}wine`,
        [
          [0, '#B3143E'],
          [0.55, '#7E0A2C'],
          [1, '#E82A52'],
        ],
        'diagonal'
      )}
      <Path d={body} fill={url(`${id}wine`)} />
      <Ellipse
        cx={38}
        cy={level}
        rx={radius}
        ry={3.5}
        fill="#C41C45"
        stroke="#FF7A8A"
        strokeOpacity={0.7}
        strokeWidth={0.7}
      />
      <Glass color="#F0EEE8" shine={0.55} />
    </>
  );
};
