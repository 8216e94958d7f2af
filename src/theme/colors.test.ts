import { processColor } from 'react-native';

import { colors, type ColorName } from './colors';

const MIN_TEXT_CONTRAST = 4.5;
const SURFACES = ['background', 'surface', 'surfaceRaised'] as const;
const TONES = ['highlight', 'success', 'error'] as const;
const TEXT_COLORS = ['textPrimary', 'textSecondary', 'textTertiary', 'accent', ...TONES] as const;
const CHANNELS = [
  { bitOffset: 16, weight: 0.2126 },
  { bitOffset: 8, weight: 0.7152 },
  { bitOffset: 0, weight: 0.0722 },
];
const ALPHA_BIT_OFFSET = 24;

function readChannel(name: ColorName, bitOffset: number) {
  return ((Number(processColor(colors[name])) >>> bitOffset) & 0xff) / 0xff;
}

/** Returns the WCAG relative luminance of `layers`, which are composited from first to last. */
function getLuminance(layers: ColorName[]) {
  return CHANNELS.reduce((luminance, { bitOffset, weight }) => {
    const value = layers.reduce((lowerValue, name) => {
      const alpha = readChannel(name, ALPHA_BIT_OFFSET);
      return alpha * readChannel(name, bitOffset) + (1 - alpha) * lowerValue;
    }, 0);
    return (
      luminance + weight * (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4)
    );
  }, 0);
}

function getContrast(textColor: ColorName, layers: ColorName[]) {
  const luminances = [getLuminance([...layers, textColor]), getLuminance(layers)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

type Combination = [textColor: ColorName, layers: ColorName[]];

test.each<Combination>([
  ...SURFACES.flatMap((surface) => TEXT_COLORS.map((color): Combination => [color, [surface]])),
  ...TONES.map((tone): Combination => [tone, ['surface', `${tone}Tint`]]),
  ['textSecondary', ['surfaceRaised', 'divider']],
  ['highlight', ['surfaceRaised', 'divider']],
  ['textSecondary', ['selectedFill', 'tabBar']],
  ['accent', ['selectedFill', 'tabBar']],
  ['textInverse', ['selectedFill']],
  ['textInverse', ['highlight']],
  ['textPrimary', ['destructiveFill']],
  ['textPrimary', ['gradientBurgundy']],
])('%s on %j meets WCAG AA', (textColor, layers) => {
  expect(getContrast(textColor, layers)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});
