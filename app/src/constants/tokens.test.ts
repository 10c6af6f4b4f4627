import fc from 'fast-check';
import { contrast, shadesOf } from '@/utils/color';
import { THEMES } from './tokens';

const unreadable = (pairs) => pairs.filter(([ink, ground]) => contrast(ink, ground) < 4.5);

const pairsOf = ({ tint, text, fill, on }, { page, card, well, ink }) => [
  [on, fill],
  [ink, tint],
  ...[page, card, well, tint].map((ground) => [text, ground]),
];

test('contrast agrees with the published WCAG figures', () => {
  expect(contrast('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(contrast('#FFFFFF', '#767676')).toBeCloseTo(4.54);
});

describe.each(Object.entries(THEMES))('the %s theme', (_name, theme) => {
  const tones = Object.values(theme).filter((value) => typeof value !== 'string');

  test('every text can be read on every ground that it is used on', () => {
    const grounds = [theme.page, theme.card, theme.well, ...tones.map((tone) => tone.tint)];
    const plain = grounds.flatMap((ground) => [theme.ink, theme.muted].map((ink) => [ink, ground]));
    expect(unreadable([...plain, ...tones.flatMap((tone) => pairsOf(tone, theme))])).toEqual([]);
  });

  test('any colour of a child gives readable shades', () => {
    const color = fc.nat(0xffffff).map((value) => `#${value.toString(16).padStart(6, '0')}`);
    fc.assert(
      fc.property(color, (hex) => {
        const shades = shadesOf(hex, theme);
        expect(unreadable([...pairsOf(shades, theme), [theme.muted, shades.tint]])).toEqual([]);
      }),
      { seed: 1, numRuns: 300, examples: [['#000000'], ['#ffffff'], ['#777777']] },
    );
  });
});
