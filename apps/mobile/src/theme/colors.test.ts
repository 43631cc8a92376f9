import { COLORS, type ColorName } from './colors';

/** The text colours that the app draws on each background. */
const TEXT_COLORS: Partial<Record<ColorName, ColorName[]>> = {
  background: ['text', 'textMuted', 'primary', 'danger', 'success'],
  surface: ['text', 'textMuted', 'primary', 'danger', 'success'],
  surfaceMuted: ['text', 'textMuted', 'primary', 'danger'],
  surfaceSelected: ['text'],
  primaryMuted: ['text', 'textMuted', 'primary', 'danger'],
  dangerMuted: ['danger', 'primary'],
  successMuted: ['success'],
  primary: ['onPrimary'],
  highSpeed: ['onPrimary'],
  danger: ['onPrimary', 'background'],
  text: ['background'],
  activeTrip: ['onActiveTrip', 'onActiveTripMuted', 'activeTripAccent'],
  activeTripSurface: ['onActiveTrip', 'onActiveTripMuted'],
};

const COLOR_PAIRS = Object.entries(TEXT_COLORS).flatMap(([background, textColors]) =>
  textColors.map((textColor) => [textColor, background]),
);

/** WCAG 2's relative luminance of a `#RRGGBB` colour. */
function computeLuminance(color: string) {
  const [red, green, blue] = [...Buffer.from(color.slice(1), 'hex')]
    .map((byte) => byte / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(...colors: [string, string]) {
  const luminances = colors.map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

it('computes the known contrast of #767676 on white', () => {
  expect(computeContrast('#767676', '#FFFFFF')).toBeCloseTo(4.54);
});

describe.each(Object.entries(COLORS))('the %s scheme', (_scheme, colors) => {
  it.each(COLOR_PAIRS)('gives %s on %s a contrast of at least 4.5', (textColor, background) => {
    expect(computeContrast(colors[textColor], colors[background])).toBeGreaterThanOrEqual(4.5);
  });
});
