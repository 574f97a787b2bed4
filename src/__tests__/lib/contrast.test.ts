import { darkColors, lightColors } from '@/theme/colors';

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map((start) => parseInt(hex.slice(start, start + 2), 16) / 255)
    .map((part) => (part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...colors) {
  const [darker, lighter] = colors.map(luminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

test.each([
  ['dark', darkColors, darkColors.surface],
  ['light', lightColors, lightColors.behindEarned],
])('in the %s theme, what was earned is a bright gold that meets WCAG AA', (_, colors, ground) => {
  expect(contrast(colors.earned, ground)).toBeGreaterThan(4.5);
  expect(contrast(colors.muted, ground)).toBeGreaterThan(4.5);
  expect(contrast(colors.goldEdge, colors.surface)).toBeGreaterThan(3);
  expect([colors.earned, ground]).toContain(colors.gold);
  expect(luminance(colors.gold)).toBeGreaterThan(0.5);
});
