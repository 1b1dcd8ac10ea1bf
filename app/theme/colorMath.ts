export const MIN_TEXT_CONTRAST = 4.5;

function parseChannels(color: string): number[] {
  return [1, 3, 5].map((index) => parseInt(color.slice(index, index + 2), 16));
}

function getLuminance(color: string): number {
  const [red = 0, green = 0, blue = 0] = parseChannels(color).map((channel) => {
    const value = channel / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** Returns the WCAG contrast ratio of two `#RRGGBB` colours, from 1 to 21. */
export function getContrastRatio(firstColor: string, secondColor: string): number {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

/** Interpolates two `#RRGGBB` colours: `fraction` 0 gives `baseColor`, 1 gives `targetColor`. */
export function mixColors(baseColor: string, targetColor: string, fraction: number): string {
  const targetChannels = parseChannels(targetColor);
  const hexPairs = parseChannels(baseColor).map((channel, index) =>
    Math.round(channel + ((targetChannels[index] ?? 0) - channel) * fraction)
      .toString(16)
      .padStart(2, '0'),
  );
  return `#${hexPairs.join('').toUpperCase()}`;
}
