import type { Size } from '@/features/pose/types';

/** A little over the mean width of Inter's bold letters, in font sizes. */
const LETTER_WIDTH = 0.58;

/** The ways to set the words in one row or two. Two sentences break only between them. */
function waysToBreak(text: string): string[][] {
  const gaps = [...text.matchAll(text.includes('. ') ? /\. /g : /. /g)];
  return [[text], ...gaps.map(({ index }) => [text.slice(0, index + 1), text.slice(index + 2)])];
}

/** Breaks the words so that their type, up to `maxSize`, is as large as the room allows. */
export function fitWords(
  text: string,
  maxSize: number,
  room: Size
): { text: string; size: number } {
  const ways = waysToBreak(text).map((rows) => {
    const letters = Math.max(...rows.map(({ length }) => length));
    const size = Math.min(
      maxSize,
      room.width / (letters * LETTER_WIDTH),
      room.height / rows.length
    );
    return { text: rows.join('\n'), size };
  });
  return ways.reduce((best, way) => (way.size > best.size ? way : best));
}
