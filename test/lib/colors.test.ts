import { DARK_COLORS, LIGHT_COLORS, TONES } from '@/lib/colors';

const TEXT_TOKENS = [
  'textPrimary',
  'textSecondary',
  'textTertiary',
  'accent',
  'meetingText',
  'success',
  'danger',
];

const TEXT_PAIRS = [
  ...TEXT_TOKENS.flatMap((text) => [
    [text, 'background'],
    [text, 'surface'],
  ]),
  ...Object.values(TONES).flatMap(({ text, background }) => [
    [text, background],
    ['textPrimary', background],
  ]),
  ['textSecondary', 'accentTint'],
  ['textPrimary', 'surfaceSelected'],
  ['meetingText', 'surfaceSelected'],
  ['onAccent', 'accent'],
  ['onAccent', 'danger'],
];

/** Relative luminance as WCAG defines it. */
function getLuminance(color: string) {
  const [red, green, blue] = [1, 3, 5]
    .map((index) => parseInt(color.slice(index, index + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('in the %s appearance', (_name, colors) => {
  test.each(TEXT_PAIRS)('%s on %s has a contrast of at least 4.5', (text, background) => {
    const luminances = [colors[text], colors[background]].map(
      (color) => getLuminance(color) + 0.05,
    );

    expect(Math.max(...luminances) / Math.min(...luminances)).toBeGreaterThanOrEqual(4.5);
  });
});
