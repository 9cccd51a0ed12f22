import { type ColorName, darkColors, IDENTITY_COLORS, lightColors } from '@/theme/colors';

// WCAG level AA: success criteria 1.4.3 and 1.4.11.
const MIN_TEXT_CONTRAST = 4.5;
const MIN_GRAPHIC_CONTRAST = 3;

/** `layers` are an opaque surface and then the translucent tints over it. */
type Usage = { layers: ColorName[]; foregrounds: ColorName[] };

const TEXT_COLORS: ColorName[] = [
  'text',
  'textSecondary',
  'textTertiary',
  'accentText',
  'warning',
  'error',
];

const TEXT_USAGES: Usage[] = [
  { layers: ['page'], foregrounds: TEXT_COLORS },
  { layers: ['panel'], foregrounds: TEXT_COLORS },
  { layers: ['raised'], foregrounds: TEXT_COLORS },
  { layers: ['tabBar'], foregrounds: ['textTertiary'] },
  { layers: ['accent'], foregrounds: ['onAccent'] },
  { layers: ['accent', 'accentHighlight'], foregrounds: ['onAccent'] },
  { layers: ['page', 'accentTint'], foregrounds: ['text', 'textSecondary', 'accentText'] },
  { layers: ['page', 'warningTint'], foregrounds: ['text', 'warning'] },
  { layers: ['page', 'errorTint'], foregrounds: ['text', 'error'] },
  { layers: ['panel', 'accentTint'], foregrounds: ['accentText'] },
  { layers: ['panel', 'warningTint'], foregrounds: ['warning'] },
  { layers: ['panel', 'errorTint'], foregrounds: ['error'] },
  // The badges on the tinted card of the viewer's own log.
  { layers: ['page', 'accentTint', 'accentTint'], foregrounds: ['accentText'] },
  { layers: ['page', 'accentTint', 'warningTint'], foregrounds: ['warning'] },
];

const GRAPHIC_USAGES: Usage[] = [
  { layers: ['page'], foregrounds: ['chart', 'favorite', 'inputBorder'] },
  { layers: ['panel'], foregrounds: ['chart', 'favorite', 'inputBorder', 'switchTrack'] },
  { layers: ['page', 'accentTint'], foregrounds: ['favorite'] },
  { layers: ['page', 'warningTint'], foregrounds: ['textSecondary'] },
  // The fill of a meter, and the thumb of a switch that is on or off.
  { layers: ['raised'], foregrounds: ['chart'] },
  { layers: ['switchTrack'], foregrounds: ['controlThumb'] },
  { layers: ['inputBorder'], foregrounds: ['controlThumb'] },
];

/** Returns one channel, from 0 to 1, of `hexColors` painted in order. */
function compositeChannel(hexColors: string[], channelIndex: number): number {
  return hexColors.reduce((backdrop, hexColor) => {
    const bytes = Buffer.from(hexColor.slice(1).padEnd(8, 'f'), 'hex');
    const alpha = bytes.readUInt8(3) / 255;
    return (bytes.readUInt8(channelIndex) / 255) * alpha + backdrop * (1 - alpha);
  }, 0);
}

function getLuminance(hexColors: string[]): number {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, channelIndex) => {
    const value = compositeChannel(hexColors, channelIndex);
    return sum + weight * (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4);
  }, 0);
}

function getContrastRatio(foreground: string, layers: string[]): number {
  const luminances = [getLuminance([...layers, foreground]), getLuminance(layers)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function listPairs(usages: Usage[]) {
  return usages.flatMap(({ layers, foregrounds }) =>
    foregrounds.map((foreground) => ({ foreground, layers })),
  );
}

describe('getContrastRatio', () => {
  it('is 21 for black on white', () => {
    expect(getContrastRatio('#000000', ['#ffffff'])).toBeCloseTo(21);
  });

  it('composites a tint over its surface', () => {
    expect(getContrastRatio('#ffffff', ['#ffffff', '#00000089'])).toBeCloseTo(4.54);
  });
});

describe.each([
  { scheme: 'dark', colors: darkColors },
  { scheme: 'light', colors: lightColors },
])('$scheme theme', ({ colors }) => {
  function getPairContrast({ foreground, layers }: { foreground: ColorName; layers: ColorName[] }) {
    const hexLayers = layers.map((name) => colors[name]);
    return getContrastRatio(colors[foreground], hexLayers);
  }

  it.each(listPairs(TEXT_USAGES))('has readable text in $foreground on $layers', (pair) => {
    expect(getPairContrast(pair)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  it.each(listPairs(GRAPHIC_USAGES))('has visible graphics in $foreground on $layers', (pair) => {
    expect(getPairContrast(pair)).toBeGreaterThanOrEqual(MIN_GRAPHIC_CONTRAST);
  });

  it.each(IDENTITY_COLORS)('has readable initials on %s', (background) => {
    expect(getContrastRatio(colors.onAccent, [background])).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });
});
