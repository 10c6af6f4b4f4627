import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';

/** No ordinary character takes more UTF-16 units than this, even a family emoji with skin tones. */
const UNITS_PER_CHARACTER = 20;

export function fitsIn(text: string, characters: number): boolean {
  if (text.length <= characters) return true;
  return text.length <= characters * UNITS_PER_CHARACTER && countGraphemes(text) <= characters;
}

/** As many whole words as fit, or else as many characters. */
export function shortened(text: string, characters: number): string {
  if (fitsIn(text, characters)) return text;
  const start = [...splitGraphemes(text)].slice(0, characters + 1);
  const space = start.lastIndexOf(' ');
  return start.slice(0, space > 0 ? space : characters).join('');
}

export const firstCharacter = (text: string): string => splitGraphemes(text).next().value ?? '';

/** The zero of Arabic, Persian, Devanagari, Bengali, Thai and full-width keyboards. */
const ZEROS = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50, 0xff10];

export const westernDigits = (text: string): string =>
  text.replace(/[\u0660-\uff19]/g, (character) => {
    const code = character.charCodeAt(0);
    const zero = ZEROS.find((start) => code >= start && code <= start + 9);
    return zero === undefined ? character : String(code - zero);
  });

/** The form in which two texts that a person would call the same are equal. */
export const comparable = (text: string): string =>
  text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[\u2018\u2019]/g, "'")
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();

const NUMBER = new Intl.NumberFormat('en');

/** 1820 as "1,820". */
export const grouped = (count: number): string =>
  Math.abs(count) < 1000 ? String(count) : NUMBER.format(count);

export const plural = (count: number, one: string, many = `${one}s`): string =>
  `${grouped(count)} ${Math.abs(count) === 1 ? one : many}`;

export const quoted = (text: string): string => `“${text}”`;

/** The order of titles and names, in which "Page 5" comes before "Page 10". */
export const alphabetically = new Intl.Collator(undefined, { numeric: true }).compare;
