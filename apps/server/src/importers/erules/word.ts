import { oneLine } from '../files/text.ts';
import { childOf, descendantsOf, elementsOf, plainText, type XmlElement } from '../files/xml.ts';
import { gridLines } from '../outline/grid.ts';
import { imagePlaceholder, type Block } from '../outline/outline.ts';
import { raised } from '../outline/raised.ts';
import { formulaText } from './formula.ts';
import { symbolOf } from './symbols.ts';

/** Word keeps footnotes and list formats in other parts, so their uses wait in the text as tokens. */
export const TOKEN = /\u{F0000}(\w+) (-?\d+) ?(\d*)\u{F0001}/gu;
const token = (...fields: string[]): string => `\u{F0000}${fields.join(' ')}\u{F0001}`;

/** Field codes, deleted text, properties, and the second rendering of a drawing. */
const UNSEEN = /^(?:instrText|del|moveFrom|Fallback|\w+Pr(?:Ex)?)$/;
const PICTURE = /^(?:drawing|pict|object)$/;

export const valueOf = (element: XmlElement | undefined, ...path: string[]): string | undefined =>
  childOf(element, ...path)?.attributes.val;

function pictureText(picture: XmlElement): string {
  const boxes = descendantsOf(picture, 'txbxContent').map(wordsOf);
  const { descr = '' } = descendantsOf(picture, 'docPr')[0]?.attributes ?? {};
  const isImage = boxes.length === 0 || descendantsOf(picture, 'blip', 'imagedata').length > 0;
  return ` ${isImage ? imagePlaceholder(oneLine(descr)).text : ''} ${boxes.join(' ')} `;
}

function listToken(paragraph: XmlElement): string {
  const list = childOf(paragraph, 'pPr', 'numPr');
  const id = valueOf(list, 'numId');
  return id && id !== '0' ? token('list', id, valueOf(list, 'ilvl') ?? '0') : '';
}

function wordsOf(element: XmlElement): string {
  const { name, attributes } = element;
  if (name === 't') return plainText(element);
  if (UNSEEN.test(name)) return '';
  if (PICTURE.test(name)) return pictureText(element);
  if (name === 'oMath') return formulaText(element);
  if (name === 'sym') return symbolOf(attributes.font ?? '', attributes.char ?? '');
  if (name === 'noBreakHyphen') return '-';
  if (name === 'footnoteReference') return token('footnote', attributes.id ?? '');
  if (/^(?:p?tab|br|cr)$/.test(name)) return ' ';
  const text = elementsOf(element).map(wordsOf).join('');
  if (name === 'p') return ` ${listToken(element)}${text} `;
  return name === 'r' && valueOf(element, 'rPr', 'vertAlign') === 'superscript'
    ? raised(text)
    : text;
}

export function wordText(element: XmlElement): string {
  return oneLine(wordsOf(element));
}

export function paragraphBlock(paragraph: XmlElement): Block {
  const style = valueOf(paragraph, 'pPr', 'pStyle') ?? '';
  const text = wordText(paragraph);
  const [, family, level] = /^(ListLevel|Normal)(\d)$/.exec(style) ?? [];
  if (/^\[Image not shown[^\]]*\]$/.test(text)) return { text, kind: 'image' };
  if (/^Heading/i.test(style)) return { text, kind: 'heading' };
  // The first names the act or decision that the topic comes from.
  if (style === 'Dxshortdesc' || style === 'FinePrint') return { text, kind: 'note' };
  if (/^bullet/i.test(style) && text && !listToken(paragraph)) return { text: `— ${text}` };
  if (family === 'ListLevel') return { text, indent: Number(level) };
  // Normal1 lines up with the words of a ListLevel0 paragraph, which it continues.
  return family ? { text, indent: Math.max(Number(level) - 1, 0) } : { text };
}

export function tableBlocks(table: XmlElement): Block[] {
  const rows = descendantsOf(table, 'tr');
  const lines = gridLines(
    rows.map((row) =>
      descendantsOf(row, 'tc').map((cell) => ({
        text: wordText(cell),
        columns: valueOf(cell, 'tcPr', 'gridSpan'),
      })),
    ),
  );
  return rows.map((row, at) => {
    const text = lines[at] ?? '';
    const isStyled = descendantsOf(row, 'pStyle').some((style) => valueOf(style) === 'TableHead');
    const isHeader =
      childOf(row, 'trPr', 'tblHeader') || (at === 0 && isStyled && text.includes('\t'));
    return { text, kind: isHeader ? 'header_row' : 'row' };
  });
}
