import { oneLine } from '../files/text.ts';
import { descendantsOf, elementsOf, plainText, type XmlElement } from '../files/xml.ts';
import { gridLines } from '../outline/grid.ts';
import { imagePlaceholder, type Block } from '../outline/outline.ts';
import { raised } from '../outline/raised.ts';

const names = (list: string): Set<string> => new Set(list.split(' '));

/** Where a text came from and when it was amended. */
export const HISTORY = names('AUTH SOURCE CITA SECAUTH PARAUTH');
const INLINE = names('I B E SU SUP SUB FR FTREF AC A EM STRONG SPAN U BR PRTPAGE');
const IMAGES = names('IMG GPH');
const NOTES = names('NOTE NOTES EDNOTE EFFDNOT FTNT EXAMPLE APPRO CROSSREF XREF TNOTE TFOOT');
const HEADING = /^(?:HD\d*|HED\d*|HEAD|SUBJECT|CAPTION|TTITLE|TCAP)$/;

const nameOf = (element: XmlElement): string => element.name.toUpperCase();

function imageOf(element: XmlElement): Block {
  const file = element.attributes.src?.split('/').at(-1) ?? plainText(element);
  return imagePlaceholder(oneLine(file));
}

function wordsOf(node: XmlElement | string): string {
  if (typeof node === 'string') return node;
  const name = nameOf(node);
  if (IMAGES.has(name)) return ` ${imageOf(node).text} `;
  const text = node.children.map(wordsOf).join('');
  if (name === 'SU' || name === 'SUP' || node.attributes.T === '51') return raised(text);
  // A fraction follows its whole number directly: 2<FR>1/2</FR>.
  if (name === 'FR') return ` ${text}`;
  return INLINE.has(name) && name !== 'BR' ? text : ` ${text} `;
}

export function lineOf(element: XmlElement | undefined): string {
  return element ? oneLine(wordsOf(element)) : '';
}

function htmlRows(rows: readonly XmlElement[]): Block[] {
  const cells = rows.map((row) => elementsOf(row));
  const lines = gridLines(
    cells.map((row) =>
      row.map((cell) => ({
        text: lineOf(cell),
        columns: cell.attributes.colspan,
        rows: cell.attributes.rowspan,
      })),
    ),
  );
  return lines.map((text, at) => ({
    text,
    kind: cells[at]?.every((cell) => nameOf(cell) === 'TH') ? 'header_row' : 'row',
  }));
}

/** A heading with H="2" stands under the last with H="1", so a column is named by its whole chain. */
function printedHeader(box: XmlElement): Block {
  const headings = elementsOf(box, 'CHED');
  const levelOf = (at: number): number => Math.min(Number(headings[at]?.attributes.H) || 1, 9);
  const chain: string[] = [];
  const columns = headings.flatMap((heading, at) => {
    chain.splice(levelOf(at) - 1, Infinity, lineOf(heading));
    return levelOf(at + 1) > levelOf(at) ? [] : [chain.filter(Boolean).join(': ')];
  });
  return { kind: 'header_row', text: columns.join('\t') };
}

function tableBlocks(table: XmlElement): Block[] {
  const parts = elementsOf(table);
  const isRows = (part: XmlElement): boolean => /^(?:TR|THEAD|TBODY)$/.test(nameOf(part));
  const rows = parts
    .filter(isRows)
    .flatMap((part) => (nameOf(part) === 'TR' ? [part] : descendantsOf(part, 'TR', 'tr')));
  const firstRows = parts.find(isRows);
  return parts.flatMap((part): Block[] => {
    if (isRows(part)) return part === firstRows ? htmlRows(rows) : [];
    if (part.name === 'BOXHD') return [printedHeader(part)];
    if (part.name === 'ROW')
      return [{ kind: 'row', text: elementsOf(part).map(lineOf).join('\t') }];
    // A caption as a heading would end the paragraph that the table belongs to.
    return blocksOf(part, { kind: 'note' });
  });
}

function paragraph(nodes: readonly (XmlElement | string)[], context: Partial<Block>): Block[] {
  const text = oneLine(nodes.map(wordsOf).join(''));
  if (!text) return [];
  const [first, second] = nodes.filter((node) => typeof node !== 'string' || node.trim());
  const isItalic = (node: typeof first): boolean =>
    typeof node === 'object' && (node.name === 'I' || node.attributes.T === '03');
  const hasItalicMarker = typeof first === 'string' && first.trim() === '(' && isItalic(second);
  return [
    {
      ...context,
      text,
      hasItalicMarker,
      isTerm: isItalic(first) && !plainText(first).trim().endsWith('.'),
    },
  ];
}

/** An element that is not known here still gives its text, as running text. */
export function blocksOf(element: XmlElement, outer: Partial<Block> = {}): Block[] {
  const name = nameOf(element);
  if (HISTORY.has(name)) return [];
  if (IMAGES.has(name)) return [imageOf(element)];
  if (name === 'TABLE' || name === 'GPOTABLE') return tableBlocks(element);
  if (name === 'MATH') {
    const images = descendantsOf(element, 'img').map(imageOf);
    return images.length > 0 ? images : [imagePlaceholder(`formula ${lineOf(element)}`.trim())];
  }
  const context = { ...outer };
  if (NOTES.has(name)) context.kind = 'note';
  if (HEADING.test(name)) context.kind ??= 'heading';
  if (name === 'EXTRACT') context.isQuoted = true;

  const blocks: Block[][] = [];
  let run: (XmlElement | string)[] = [];
  for (const child of element.children) {
    if (typeof child === 'string' || INLINE.has(nameOf(child))) run.push(child);
    // "Note:" runs into the text that follows it.
    else if (context.kind === 'note' && /^(?:HED|PSPACE)$/.test(child.name)) run.push(child);
    else {
      blocks.push(paragraph(run, context), blocksOf(child, context));
      run = [];
    }
  }
  return [...blocks.flat(), ...paragraph(run, context)];
}
