import {
  createContext,
  useContext,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet } from 'react-native';
import type { ThemeName } from '../rules/types';
import { arcade } from './arcade';
import { onyx } from './onyx';
import type { Surface, Theme, ThemeSurfaces } from './theme';

export const THEMES: Record<ThemeName, ThemeSurfaces> = { onyx, arcade };

const ThemeContext = createContext<Theme>(onyx.page);

export const useTheme = (): Theme => useContext(ThemeContext);

interface ThemedProps {
  /** The surrounding theme, unless given. */
  name?: ThemeName;
  surface?: Surface;
  children: ReactNode;
}

export const Themed = ({
  name,
  surface = 'page',
  children,
}: ThemedProps): ReactElement => {
  const outer = useTheme();
  return (
    <ThemeContext value={THEMES[name ?? outer.name][surface]}>
      {children}
    </ThemeContext>
  );
};

/** A style sheet that is built once for each theme and surface. */
export const themedStyles = <Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: Theme) => Styles & StyleSheet.NamedStyles<Styles>
): (() => Styles) => {
  const sheets = new Map<Theme, Styles>();
  return function useStyles() {
    const theme = useTheme();
    const sheet = sheets.get(theme) ?? StyleSheet.create(build(theme));
    sheets.set(theme, sheet);
    return sheet;
  };
};

/** A palette colour at an opacity from 0 to 1. */
export const translucent = (color: string, opacity: number): string =>
  `${color}${Math.round(opacity * 255)
    .toString(16)
    .padStart(2, '0')}`;
