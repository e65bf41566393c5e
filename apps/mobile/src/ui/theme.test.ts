import { expect, test } from 'vitest';
import { type Color, colors, tones } from './theme';

/** Relative luminance, as WCAG 2 defines it. */
function luminance(color: Color) {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, channel) => {
    const level = parseInt(colors[color].slice(1 + 2 * channel, 3 + 2 * channel), 16) / 255;
    return sum + weight * (level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4);
  }, 0);
}

const inks: Color[] = ['text', 'muted', 'redDeep', 'green', 'amber'];
const grounds: Color[] = ['card', 'background'];
const pairs: { ink: Color; ground: Color }[] = [
  ...inks.flatMap((ink) => grounds.map((ground) => ({ ink, ground }))),
  ...Object.values(tones),
  { ink: 'red', ground: 'card' },
  { ink: 'muted', ground: 'fillStrong' },
  { ink: 'redSoft', ground: 'text' },
];

test.each(pairs)('$ink text on $ground keeps a contrast of 4.5', ({ ink, ground }) => {
  const levels = [luminance(ink) + 0.05, luminance(ground) + 0.05];
  expect(Math.max(...levels) / Math.min(...levels)).toBeGreaterThanOrEqual(4.5);
});
