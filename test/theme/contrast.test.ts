import { CATEGORY_COLORS, getCoverGradient } from '@/theme/categoryColors';
import { getContrastRatio } from '@/theme/colorMath';
import { COLORS, type ColorRole } from '@/theme/colors';

const BACKGROUND_ROLES_BY_TEXT_ROLE: [ColorRole, ColorRole[]][] = [
  ['text', ['background', 'surface', 'field', 'track', 'primaryContainer']],
  ['textSecondary', ['background', 'surface', 'field', 'track', 'primaryContainer']],
  ['textTertiary', ['background', 'surface', 'field']],
  ['primaryText', ['background', 'surface', 'field', 'primaryContainer']],
  ['successText', ['background', 'surface', 'successContainer']],
  ['warningText', ['background', 'surface', 'warningContainer']],
  ['dangerText', ['background', 'surface', 'dangerContainer']],
  ['onFill', ['primary', 'success', 'danger']],
];

test('black on white has a contrast ratio of 21', () => {
  expect(getContrastRatio('#000000', '#FFFFFF')).toBeCloseTo(21);
});

test('#767676 on white has the contrast ratio that WCAG gives', () => {
  expect(getContrastRatio('#767676', '#FFFFFF')).toBeCloseTo(4.54);
});

describe.each(['light', 'dark'] as const)('%s scheme', (scheme) => {
  test.each(BACKGROUND_ROLES_BY_TEXT_ROLE)('%s reaches 4.5:1 on %j', (textRole, roles) => {
    const colors = COLORS[scheme];
    const failingRoles = roles.filter(
      (role) => getContrastRatio(colors[textRole], colors[role]) < 4.5,
    );
    expect(failingRoles).toEqual([]);
  });
});

describe('cover gradient', () => {
  const extremeColors = ['#FFFFFF', '#000000', '#ffff00', '#00FFFF', '#FF0000', '#808080'];
  const gradients = [...CATEGORY_COLORS.map(({ value }) => value), ...extremeColors].map(
    getCoverGradient,
  );
  const getLowestContrast = (colors: string[]) =>
    Math.min(...colors.map((color) => getContrastRatio(color, '#FFFFFF')));

  test('keeps white text at 4.5:1', () => {
    const colors = gradients.flatMap(({ start, middle }) => [start, middle]);
    expect(getLowestContrast(colors)).toBeGreaterThanOrEqual(4.5);
  });

  test('keeps the white icon at 3:1', () => {
    expect(getLowestContrast(gradients.map(({ end }) => end))).toBeGreaterThanOrEqual(3);
  });

  test('leaves a colour that is dark enough unchanged', () => {
    expect(getCoverGradient('#7C4DE8').middle).toBe('#7C4DE8');
  });
});
