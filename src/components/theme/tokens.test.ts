import { DARK_THEME, getStatusFill, LIGHT_THEME } from './tokens';

const STATUS_COLORS = ['statusNormal', 'statusInitialWarning', 'statusLastWarning', 'statusExpired'];

/** The relative luminance of WCAG 2. */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hex) => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['dark', DARK_THEME],
  ['light', LIGHT_THEME],
])('the %s theme', (_name, theme) => {
  const { colors } = theme;

  it.each(['text', 'textSecondary', 'primary', ...STATUS_COLORS])(
    'gives %s a contrast of 4.5 on each background',
    (colorName) => {
      const backgrounds = [colors.background, colors.surface, colors.surfaceVariant, colors.primaryContainer];
      const ratios = backgrounds.map((background) => getContrastRatio(colors[colorName], background));

      expect(Math.min(...ratios)).toBeGreaterThanOrEqual(4.5);
    },
  );

  it.each(STATUS_COLORS)('gives text on a %s fill a contrast of 4.5', (status) => {
    const { fill, onFill } = getStatusFill(theme, status);

    expect(getContrastRatio(fill, onFill)).toBeGreaterThanOrEqual(4.5);
  });
});
