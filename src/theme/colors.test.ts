import { PALETTES } from './colors';
import { TYPOGRAPHY } from './typography';
import appConfig from '../../app.config';

// WCAG 2 relative luminance and contrast ratio.
function getLuminance(color) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(color.slice(offset, offset + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getLowestContrast(foreground, backgrounds) {
  const ratios = backgrounds.map(
    (background) => (getLuminance(foreground) + 0.05) / (getLuminance(background) + 0.05),
  );
  return Math.min(...ratios.map((ratio) => Math.max(ratio, 1 / ratio)));
}

describe.each(Object.entries(PALETTES))('the %s theme', (scheme, palette) => {
  const surfaces = [palette.background, palette.surface, palette.surfaceRaised];
  const tones = Object.entries(palette.tones);

  it.each(['primaryText', 'secondaryText'])('has %s at 7:1 on every surface and tint', (name) => {
    expect(
      getLowestContrast(palette[name], [...surfaces, ...tones.map(([, tone]) => tone.tint)]),
    ).toBeGreaterThanOrEqual(7);
  });

  it.each(['accent', 'seriesSecondary'])('has %s at 4.5:1 on every surface', (name) => {
    expect(getLowestContrast(palette[name], surfaces)).toBeGreaterThanOrEqual(4.5);
  });

  it('has button text at 4.5:1', () => {
    expect(getLowestContrast(palette.onAccent, [palette.accent])).toBeGreaterThanOrEqual(4.5);
  });

  it.each(tones)('has the %s rating card at 7:1', (_, tone) => {
    expect(getLowestContrast(tone.onGradient, [tone.gradientStart, tone.gradientEnd])).toBeGreaterThanOrEqual(
      7,
    );
  });

  it.each(tones)('has %s text at 4.5:1 on its tint and every surface', (_, tone) => {
    expect(getLowestContrast(tone.text, [tone.tint, ...surfaces])).toBeGreaterThanOrEqual(4.5);
  });

  it.each(tones)('has the %s pill at 4.5:1', (_, tone) => {
    expect(getLowestContrast(tone.onFill, [tone.fill])).toBeGreaterThanOrEqual(4.5);
  });

  it('puts dark text on Caution', () => {
    expect(getLuminance(palette.tones.Caution.onFill)).toBeLessThan(0.05);
  });

  it('shares its background with the splash screen', () => {
    const [, splash] = appConfig.plugins.find(([name]) => name === 'expo-splash-screen');

    expect((scheme === 'dark' ? splash.dark : splash).backgroundColor).toBe(palette.background);
  });
});

it('has no text under 12 pt', () => {
  expect(Math.min(...Object.values(TYPOGRAPHY).map((style) => style.fontSize))).toBeGreaterThanOrEqual(12);
});
