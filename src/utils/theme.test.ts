import {COLORS} from './theme';

function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map(index => parseInt(hexColor.slice(index, index + 2), 16) / 255)
    .map(channel =>
      channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function createPairs(foregrounds, backgrounds) {
  return foregrounds.flatMap(foreground =>
    backgrounds.map(background => [foreground, background]),
  );
}

const SURFACES = ['canvas', 'surface', 'raised'];
const ACCENTS = ['brand', 'positive', 'negative', 'caution'];
const WASHES = ACCENTS.map(accent => `${accent}Wash`);
const TEXT_PAIRS = [
  ...createPairs(['ink', 'inkMuted'], [...SURFACES, ...WASHES]),
  ...ACCENTS.flatMap(accent =>
    createPairs([`${accent}Ink`], [...SURFACES, `${accent}Wash`]),
  ),
  ...createPairs(
    ['onFill'],
    ['brandFill', 'positiveFill', 'negativeFill', 'changeFill'],
  ),
  ['onCaution', 'cautionFill'],
  ['ink', 'track'],
  ['paperInk', 'paper'],
];

describe.each(['light', 'dark'])('%s colours', scheme => {
  const colors = COLORS[scheme];

  test.each(TEXT_PAIRS)(
    '%s on %s has a contrast of 4.5',
    (text, background) => {
      expect(
        getContrastRatio(colors[text], colors[background]),
      ).toBeGreaterThanOrEqual(4.5);
    },
  );

  test.each(SURFACES)('outline on %s has a contrast of 3', background => {
    expect(
      getContrastRatio(colors.outline, colors[background]),
    ).toBeGreaterThanOrEqual(3);
  });
});
