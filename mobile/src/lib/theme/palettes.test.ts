import palettes from './palettes.json';

function getLuminance(hexColor: string) {
  return [0.2126, 0.7152, 0.0722].reduce((luminance, weight, index) => {
    const channel = parseInt(hexColor.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    const linear = channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
    return luminance + weight * linear;
  }, 0);
}

function getContrastRatio(firstColor: string, secondColor: string) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_TOKENS = ['text', 'textMuted', 'accent', 'success', 'danger', 'info'] as const;
const SURFACE_TOKENS = ['background', 'card', 'surfaceRaised', 'bar', 'highlight'] as const;
const TONE_TOKENS = ['accent', 'success', 'danger', 'info'] as const;

describe.each(Object.entries(palettes))('%s palette', (_themeName, colors) => {
  test.each(TEXT_TOKENS)('%s has a contrast of at least 5:1 on every surface', (token) => {
    const ratios = SURFACE_TOKENS.map((surface) =>
      getContrastRatio(colors[token], colors[surface]),
    );
    expect(Math.min(...ratios)).toBeGreaterThanOrEqual(5);
  });

  test.each(TONE_TOKENS)('%s has a contrast of at least 5:1 on its soft background', (token) => {
    expect(getContrastRatio(colors[token], colors[`${token}Soft`])).toBeGreaterThanOrEqual(5);
  });
});
