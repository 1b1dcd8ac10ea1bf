const path = require('node:path');

// Tailwind loads its config through jiti, which compiles these TypeScript modules.
const { COLORS, getColorClassName, getColorVariableName } = require('./app/theme/colors');
const { CONTROL_HEIGHTS, PAGE_MARGIN, RADII, SPACING_UNIT } = require('./app/theme/sizing');

const SPACING_STEPS = [
  0, 0.5, 1, 1.5, 2, 2.5, 3, 3.5, 4, 5, 6, 7, 8, 9, 10, 11, 12, 14, 16, 20, 24, 28, 32, 36, 40, 44,
  48, 52, 56, 60, 64, 72, 80, 96,
];

function convertToPixels(lengths) {
  return Object.fromEntries(Object.entries(lengths).map(([name, value]) => [name, `${value}px`]));
}

const roleColors = Object.fromEntries(
  Object.keys(COLORS.light).map((role) => [
    getColorClassName(role),
    `var(${getColorVariableName(role)})`,
  ]),
);

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: [path.join(__dirname, 'app/**/*.{ts,tsx}')],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: { transparent: 'transparent', ...roleColors },
    spacing: convertToPixels({
      ...Object.fromEntries(SPACING_STEPS.map((step) => [step, step * SPACING_UNIT])),
      px: 1,
      page: PAGE_MARGIN,
    }),
    borderRadius: convertToPixels({ none: 0, sm: 4, md: 6, lg: 8, ...RADII, full: 9999 }),
    extend: { minHeight: convertToPixels(CONTROL_HEIGHTS) },
  },
};
