export const MIN_TEXT_CONTRAST = 4.5;
export const MIN_GRAPHIC_CONTRAST = 3;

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

function formatChannels(channels: number[]): string {
  const hexPairs = channels.map((channel) => Math.floor(channel).toString(16).padStart(2, '0'));
  return `#${hexPairs.join('').toUpperCase()}`;
}

/** Moves a `#RRGGBB` colour towards white by `fraction`, from 0 to 1. */
export function lightenColor(color: string, fraction: number): string {
  return formatChannels(
    parseChannels(color).map((channel) => channel + (255 - channel) * fraction),
  );
}

/** Darkens weak channels more than strong ones: mixing with black would turn orange brown. */
export function darkenColor(color: string, fraction: number): string {
  return formatChannels(
    parseChannels(color).map((channel) => channel * (1 - fraction * (1 - (0.8 * channel) / 255))),
  );
}
