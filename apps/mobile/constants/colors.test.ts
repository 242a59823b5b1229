import { colorsByScheme } from './colors';

const MIN_CONTRAST_RATIO = 4.5;
const tones = ['neutral', 'success', 'warning', 'danger', 'info'] as const;
const textColors = ['text', 'secondary', 'muted', ...tones] as const;
const surfaces = ['background', 'surface', 'surfaceElevated', 'control', 'backdrop'] as const;

// Relative luminance and contrast ratio as WCAG 2 defines them.
function computeLuminance(color: string) {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(color.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    const linear = channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
    return sum + weight * linear;
  }, 0);
}

function computeContrastRatio(foreground: string, background: string) {
  const luminances = [computeLuminance(foreground), computeLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test('the contrast formula gives the known ratio of #767676 on white', () => {
  expect(computeContrastRatio('#767676', '#FFFFFF')).toBeCloseTo(4.54);
});

describe.each(Object.entries(colorsByScheme))('the %s scheme', (_scheme, colors) => {
  const pairs = [
    ...surfaces.flatMap((surface) =>
      textColors.map((text) => [text, surface, colors[surface]] as const),
    ),
    ...tones.flatMap((tone) =>
      (['text', 'secondary', 'muted', tone] as const).map(
        (text) => [text, `the ${tone} tint`, colors.tint[tone]] as const,
      ),
    ),
    ['onPrimary', 'primary', colors.primary] as const,
    ['text', 'secondaryButton', colors.secondaryButton] as const,
  ];

  test.each(pairs)('keeps %s readable on %s', (text, _name, background) => {
    expect(computeContrastRatio(colors[text], background)).toBeGreaterThanOrEqual(
      MIN_CONTRAST_RATIO,
    );
  });
});
