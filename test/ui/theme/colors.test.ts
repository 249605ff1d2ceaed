import { colors, type ColorName } from '../../../src/ui/theme/colors';
import { severityColors } from '../../../src/ui/theme/severityColors';

const MIN_TEXT_CONTRAST = 4.5;
const TEXT_COLORS = [
  'text',
  'label',
  'secondary',
  'actionText',
  'criticalText',
  'warning',
  'info',
  'running',
] as const;

/** WCAG 2 relative luminance. */
function getLuminance(colorName: ColorName): number {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(colors[colorName].slice(1 + index * 2, 3 + index * 2), 16) / 255;
    return sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4);
  }, 0);
}

function getContrast(first: ColorName, second: ColorName): number {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe('colors', () => {
  test.each(TEXT_COLORS)('%s has enough contrast on a surface', (colorName) => {
    expect(getContrast(colorName, 'surface')).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test.each(['actionFill', 'outline', 'surfaceSelected'] as const)(
    'text has enough contrast on %s',
    (fill) => {
      expect(getContrast('text', fill)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    },
  );

  test.each(Object.entries(severityColors))(
    'the %s fill has enough contrast with its text',
    (_severity, { fill, textOnFill }) => {
      expect(getContrast(textOnFill, fill)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    },
  );
});
