import { TextDecoder } from 'node:util';

import { unreadable, type Source } from './source.ts';

function decoderFor(encoding: string): TextDecoder {
  try {
    return new TextDecoder(encoding, { fatal: true });
  } catch {
    throw unreadable(
      `The encoding "${encoding}" is not supported. Give --encoding with a name such as utf-8, utf-16le or windows-1252.`,
    );
  }
}

export async function* textOf(source: Source, encoding: string): AsyncIterable<string> {
  const decoder = decoderFor(encoding);
  const notText = (): Error =>
    unreadable(
      `${source.name} is not ${decoder.encoding} text. If it is text, name its encoding with --encoding, such as windows-1252 or utf-16le.`,
    );
  const decode = (chunk?: Buffer): string => {
    try {
      return decoder.decode(chunk, { stream: chunk !== undefined });
    } catch {
      throw notText();
    }
  };
  for await (const chunk of source.bytes()) {
    const text = decode(chunk);
    if (text.includes('\0')) throw notText();
    yield text;
  }
  yield decode();
}

const INVISIBLE = /[\0-\x08\x0e-\x1f\x7f\u00ad\u200b\ufeff]/g;

/** One line with single spaces, which leaves tabs and line breaks free to mean cells and lines. */
export function oneLine(text: string): string {
  return text.replace(INVISIBLE, '').replace(/\s+/g, ' ').trim().normalize();
}

export function linesOf(text: string): string[] {
  return text.split(/[\n\r\v\u2028\u2029]/).filter((line) => oneLine(line));
}
