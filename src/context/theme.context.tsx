import {vars} from 'nativewind';
import {createContext, useContext, type PropsWithChildren} from 'react';
import {useColorScheme, View} from 'react-native';
import {
  COLORS,
  getColorVariable,
  type ColorScheme,
  type ThemeMode,
} from '../utils/theme';

function createTheme(scheme: ColorScheme) {
  const colors = COLORS[scheme];
  const variables = Object.entries(colors).map(([token, color]) => [
    getColorVariable(token),
    color,
  ]);
  return {scheme, colors, variables: vars(Object.fromEntries(variables))};
}

const THEMES = {light: createTheme('light'), dark: createTheme('dark')};

const ThemeContext = createContext(THEMES.light);

/** Returns the colour values, for icons, Skia and navigation. */
export function useTheme() {
  return useContext(ThemeContext);
}

/** Declares the theme's CSS variables at the root of a window or a Modal. */
export function ThemeRoot({children}: PropsWithChildren) {
  const {variables} = useTheme();
  return (
    <View className="flex-1" style={variables}>
      {children}
    </View>
  );
}

export function ThemeProvider({
  mode,
  children,
}: PropsWithChildren<{mode: ThemeMode}>) {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <ThemeContext value={THEMES[mode === 'system' ? systemScheme : mode]}>
      <ThemeRoot>{children}</ThemeRoot>
    </ThemeContext>
  );
}
