import type { Palette, Theme, ThemeSurfaces, TypeStyle } from './theme';
import { FONT, INTER, typeStyle } from './typography';

const MOTION_STEPS = 6;
const EDGE = 2;

const colors: Palette = {
  ground: '#0D0B26',
  card: '#1B1845',
  inset: '#2A2663',
  text: '#F0EEE8',
  secondText: '#B7B3E6',
  loss: '#FF7A9C',
  lastChance: '#FFD83D',
  gain: '#4DF08B',
  outline: '#7F7AD1',
  softOutline: '#3A3580',
  shadow: '#3A3580',
  main: '#FFD83D',
  onMain: '#0D0B26',
  scrim: '#060514C7',
};

const pixel = (fontSize: number, lineHeight: number): TypeStyle => ({
  ...typeStyle(FONT.pixel, fontSize, lineHeight),
  textTransform: 'uppercase',
});

const dropShadow = (
  offset: number,
  color = colors.shadow
): Partial<TypeStyle> => ({
  textShadowColor: color,
  textShadowOffset: { width: offset, height: offset },
  // Android draws no shadow at a radius of 0.
  textShadowRadius: 0.01,
});

const page: Theme = {
  name: 'arcade',
  dark: true,
  pixelated: true,
  colors,
  radius: { control: 0, row: 0, card: 0, sheet: 0, pill: 0 },
  edge: EDGE,
  raised: {
    borderWidth: EDGE,
    borderColor: colors.outline,
    boxShadow: `4px 4px 0 ${colors.shadow}`,
  },
  type: {
    ...INTER,
    epitaph: INTER.strong,
    largeEpitaph: typeStyle(FONT.semiBold, 20, 27),
  },
  pixelType: {
    banner: { ...pixel(52, 60), ...dropShadow(6, '#7A1238') },
    hero: { ...pixel(32, 44), ...dropShadow(4) },
    title: { ...pixel(20, 30), ...dropShadow(2) },
    heading: pixel(16, 26),
    figure: pixel(13, 22),
    unit: typeStyle(FONT.pixel, 12, 22),
    button: pixel(12, 20),
  },
  easing: (progress) => Math.ceil(progress * MOTION_STEPS) / MOTION_STEPS,
};

export const arcade: ThemeSurfaces = {
  page,
  stage: { ...page, colors: { ...colors, ground: '#060514' } },
};
