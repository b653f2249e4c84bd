import type {Theme} from '@react-navigation/native';
import {COLORS, FONTS, type ColorScheme} from '../utils/theme';

function createNavigationTheme(scheme: ColorScheme): Theme {
  const colors = COLORS[scheme];
  return {
    dark: scheme === 'dark',
    colors: {
      primary: colors.brandInk,
      background: colors.canvas,
      card: colors.surface,
      text: colors.ink,
      border: colors.hairline,
      notification: colors.negativeFill,
    },
    fonts: {
      regular: {fontFamily: FONTS.medium, fontWeight: 'normal'},
      medium: {fontFamily: FONTS.semibold, fontWeight: 'normal'},
      bold: {fontFamily: FONTS.bold, fontWeight: 'normal'},
      heavy: {fontFamily: FONTS.extrabold, fontWeight: 'normal'},
    },
  };
}

export const NAVIGATION_THEMES = {
  light: createNavigationTheme('light'),
  dark: createNavigationTheme('dark'),
};
