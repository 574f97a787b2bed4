import type { Size } from '@/features/pose/types';

/** A little over the mean width of Inter's bold letters, in font sizes. */
const LETTER_WIDTH = 0.58;

interface FittedWords {
  text: string;
  size: number;
}

/**
 * The largest type, up to `maxSize`, at which the words fit the room in one row or two. Two
 * sentences get a row each, and anything else is left to wrap.
 */
export function fitWords(text: string, maxSize: number, room: Size): FittedWords {
  const sizeFor = (letters: number, rows: number): number =>
    Math.min(maxSize, room.width / (letters * LETTER_WIDTH), room.height / rows);
  const gaps = [...text.matchAll(text.includes('. ') ? /\. /g : /. /g)];
  const longerRows = gaps.map(({ index }) => Math.max(index + 1, text.length - index - 2));
  const inOneRow = sizeFor(text.length, 1);
  const inTwoRows = sizeFor(Math.min(...longerRows), 2);
  return inTwoRows > inOneRow
    ? { text: text.replace('. ', '.\n'), size: inTwoRows }
    : { text, size: inOneRow };
}
