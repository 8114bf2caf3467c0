import { TextDecoder } from 'node:util';

import chardet from 'chardet';

import { unreadable, type Source } from './source.ts';

const WESTERN = 'windows-1252';

/** What other code pages look like when they are read as Western, and Western text does not. */
const GARBLED = new RegExp(
  [
    // Other scripts, which are all accented letters.
    '[À-ÖØ-öø-ÿ]{4}|(?<!\\p{L})[À-ÖØ-öø-ÿ]{3}(?!\\p{L})|[\\x80-\\x9f]',
    // Signs in the place of letters, such as Polish ą, ł and ż. A cubic metre is none.
    '\\p{L}[¹¿¯¥¾¼]|\\p{L}[£ºª]\\p{L}{2}|[¹³¯]\\p{L}|£\\p{Ll}{3}|(?<=\\p{L})(?<!m|ft|in|yd)³',
    // Letters where no Western language puts them.
    'Ÿ|[œŒ][cmnprwæ]|ì\\p{L}|\\p{L}þ(?![aáeéiíoóuúyýæörjv])|õ(?!e)|[šž]\\p{L}*[èæøð]',
    // UTF-8 with a stray byte in it.
    '[ÂÃ][¡-¿]|â€',
  ].join('|'),
  'u',
);

/** On a few words chardet's guess is little better than chance, so a doubtful one is not taken. */
function guessedEncoding(name: string, bytes: Buffer): string {
  const [best, next] = chardet.analyse(bytes);
  if (best?.name.startsWith('UTF-16')) return best.name.toLowerCase();
  const western = new TextDecoder(WESTERN).decode(bytes);
  const garbled = GARBLED.exec(western);
  if (!garbled) return WESTERN;
  // An ISO code page is told from its Windows twin only by letters that the text may not have.
  const isOther = best && !/^(?:windows-1252|ISO-|UTF-)/.test(best.name);
  if (isOther && best.confidence >= 1.5 * (next?.confidence ?? 0)) return best.name;
  const sample = western.slice(Math.max(garbled.index - 12, 0), garbled.index + 12);
  throw unreadable(
    `${name} is not UTF-8, and as ${WESTERN} it has "${sample.replace(/[\p{C}\s]+/gu, ' ').trim()}". Name its code page with --encoding, such as windows-1250 (Central European), windows-1251 (Cyrillic) or ${WESTERN} (Western).`,
  );
}

/** UTF-8 if all of it is, and otherwise a guess from the first part that is not. */
export async function encodingOf(source: Source): Promise<string> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  for await (const chunk of source.bytes()) {
    try {
      decoder.decode(chunk, { stream: true });
    } catch {
      return guessedEncoding(source.name, chunk);
    }
  }
  return 'utf-8';
}
