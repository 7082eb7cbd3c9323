import type { ReactElement, ReactNode } from 'react';
import { ClipPath, G, Path } from 'react-native-svg';
import { url } from './paint';

interface BrokenProps {
  id: string;
  /** The line of the break, from the top edge to the bottom edge. */
  crack: string;
  crackColor: string;
  living: ReactNode;
  dead: ReactNode;
}

/** A 120-wide drawing in two pieces: the left still lit, the right gone dark. */
export const Broken = ({
  id,
  crack,
  crackColor,
  living,
  dead,
}: BrokenProps): ReactElement => (
  <>
    <ClipPath id={`${id}left`}>
      <Path d={`${crack}V129H-9V-9H60Z`} />
    </ClipPath>
    <ClipPath id={`${id}right`}>
      <Path d={`${crack}V129H129V-9H60Z`} />
    </ClipPath>
    <G transform="translate(2 2) rotate(5 60 110)">
      <G clipPath={url(`${id}right`)}>{dead}</G>
    </G>
    <G transform="translate(-2 0) rotate(-4 60 110)">
      <G clipPath={url(`${id}left`)}>
        {living}
        <Path d={crack} fill="none" stroke={crackColor} strokeWidth={2.6} />
      </G>
    </G>
  </>
);
