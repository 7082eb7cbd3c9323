import type { TextStyle, ViewStyle } from 'react-native';
import type { ThemeName } from '../rules/types';

export interface Palette {
  ground: string;
  card: string;
  inset: string;
  text: string;
  secondText: string;
  loss: string;
  lastChance: string;
  gain: string;
  outline: string;
  softOutline: string;
  shadow: string;
  main: string;
  onMain: string;
  scrim: string;
}

/** A colour that text and icons may take. */
export type Tone =
  | 'text'
  | 'secondText'
  | 'loss'
  | 'lastChance'
  | 'gain'
  | 'main'
  | 'onMain'
  | 'ground';

export type TextVariant =
  | 'banner'
  | 'hero'
  | 'title'
  | 'heading'
  | 'figure'
  | 'unit'
  | 'button'
  | 'strong'
  | 'body'
  | 'label'
  | 'caption'
  | 'overline'
  | 'small'
  | 'epitaph'
  | 'largeEpitaph';

export interface TypeStyle extends TextStyle {
  fontSize: number;
  lineHeight: number;
}

/** A theme as it looks on one surface: the page, or a dark stage. */
export interface Theme {
  name: ThemeName;
  dark: boolean;
  /** Sprites and stepped shapes in place of drawings. */
  pixelated: boolean;
  colors: Palette;
  radius: Record<'control' | 'row' | 'card' | 'sheet' | 'pill', number>;
  /** The width of the edge that frames a card; 0 for none. */
  edge: number;
  /** The edge and shadow of whatever stands above the ground. */
  raised: ViewStyle;
  type: Record<TextVariant, TypeStyle>;
  /** Replaces `type` for text that the pixel font can draw. */
  pixelType: Partial<Record<TextVariant, TypeStyle>>;
  easing: (progress: number) => number;
}

export type Surface = 'page' | 'stage';

export type ThemeSurfaces = Record<Surface, Theme>;
