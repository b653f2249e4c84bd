const {
  COLORS,
  CONTENT_MAX_WIDTH,
  FONTS,
  getColorName,
  getColorVariable,
} = require('./src/utils/theme');

module.exports = {
  content: ['./src/**/*.{ts,tsx}', './dev/**/*.tsx'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // Each weight is its own font file, so `font-bold` selects a family.
  corePlugins: {fontWeight: false},
  theme: {
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(
        Object.keys(COLORS.light).map(token => [
          getColorName(token),
          `var(${getColorVariable(token)})`,
        ]),
      ),
    },
    extend: {
      fontFamily: FONTS,
      maxWidth: {content: `${CONTENT_MAX_WIDTH}px`},
      borderRadius: {
        badge: '8px',
        field: '12px',
        button: '14px',
        card: '16px',
        stat: '20px',
        dialog: '24px',
        bar: '28px',
        sheet: '30px',
      },
    },
  },
};
