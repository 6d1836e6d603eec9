import { darkColors, lightColors, toneColors } from './colors';

const BODY_COLORS = [
  'text',
  'textSecondary',
  'textMuted',
  'link',
  'success',
  'warning',
  'danger',
];

const TEXT_PAIRS = [
  ...BODY_COLORS.flatMap(color => [
    [color, 'background'],
    [color, 'surface'],
  ]),
  ...Object.values(toneColors).map(tone => [tone.foreground, tone.background]),
  ['textSecondary', 'border'],
  ['text', 'selectedSegment'],
  ['onPrimary', 'primary'],
  ['onBanner', 'banner'],
  ['onCodeCard', 'codeCard'],
  ['onCodeChip', 'codeChip'],
  ['onDanger', 'danger'],
  ['onToast', 'toast'],
];

/** WCAG 2 relative luminance. */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map(hex => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('%s scheme', (_scheme, colors) => {
  it.each(TEXT_PAIRS)(
    '%s on %s has a contrast of at least 4.5:1',
    (foreground, background) => {
      expect(
        getContrastRatio(colors[foreground], colors[background]),
      ).toBeGreaterThanOrEqual(4.5);
    },
  );
});
