import chardet from 'chardet';
import sax, { type SAXOptions } from 'sax';

import { firstBytes, unreadable, type Source } from './source.ts';
import { textOf } from './text.ts';

/** Names of elements and attributes are without their prefixes. */
export type XmlElement = Readonly<{
  name: string;
  attributes: Readonly<Record<string, string>>;
  children: (XmlElement | string)[];
  line: number;
}>;

export type XmlVisitor = Readonly<{
  /** `keep` builds the element whole for `close`; `enter` streams on through its children. */
  open: (element: XmlElement, parents: readonly XmlElement[]) => 'keep' | 'enter' | 'skip';
  /** Called for an element that was kept or entered. */
  close: (element: XmlElement, parents: readonly XmlElement[]) => void;
  /** Ends the reading early. */
  isDone?: () => boolean;
}>;

const DEEPEST = 200;
// Only XML's five entities are known, so one that a DOCTYPE declares is an error, never expanded.
const PARSER_OPTIONS = { strictEntities: true, position: true } as SAXOptions;

const localName = (name: string): string => name.slice(name.indexOf(':') + 1);

export function isXml(head: Buffer): boolean {
  return /^(?:\xef\xbb\xbf|\xff\xfe|\xfe\xff)?[\s\0]*</.test(head.toString('latin1', 0, 1024));
}

async function declaredEncoding(source: Source): Promise<string> {
  const head = await firstBytes(source);
  if (head.subarray(0, 4).includes(0)) return chardet.detect(head) ?? 'utf-16';
  const declaration = /^<\?xml[^>]*encoding=["']([\w-]+)/.exec(head.toString('latin1', 0, 200));
  return declaration?.[1] ?? 'utf-8';
}

/** Holds in memory only the element that is being kept. */
export async function streamXml(
  source: Source,
  visitor: XmlVisitor,
  encoding?: string,
): Promise<void> {
  const parser = sax.parser(true, PARSER_OPTIONS);
  const parents: XmlElement[] = [];
  let [keptAt, skipped, rootCount] = [Infinity, 0, 0];
  const refuse = (cause: string): never => {
    const within = parents.length > 0 ? `, in <${parents.at(-1)?.name}>` : '';
    throw unreadable(
      `${source.name} is not well-formed XML at line ${parser.line + 1}${within}: ${cause}.`,
    );
  };

  parser.onerror = (error) => refuse(error.message.split('\n')[0]?.replace(/\.$/, '') ?? '');
  parser.onopentag = (tag) => {
    if (parents.length + skipped >= DEEPEST) refuse(`elements nest over ${DEEPEST} deep`);
    if (skipped > 0) return void skipped++;
    if (parents.length === 0 && ++rootCount > 1) refuse('a second root element');
    const attributes: Record<string, string> = {};
    for (const name in tag.attributes) attributes[localName(name)] = tag.attributes[name] as string;
    const element = { name: localName(tag.name), attributes, children: [], line: parser.line + 1 };
    if (parents.length > keptAt) parents.at(-1)?.children.push(element);
    else {
      const choice = visitor.open(element, parents);
      if (choice === 'skip') return void skipped++;
      if (choice === 'keep') keptAt = parents.length;
    }
    parents.push(element);
  };
  parser.ontext = parser.oncdata = (text) => {
    if (parents.length > keptAt) parents.at(-1)?.children.push(text);
  };
  parser.onclosetag = () => {
    if (skipped > 0) return void skipped--;
    const element = parents.pop();
    if (!element || parents.length > keptAt) return;
    keptAt = Infinity;
    visitor.close(element, parents);
  };

  for await (const text of textOf(source, encoding ?? (await declaredEncoding(source)))) {
    parser.write(text);
    if (visitor.isDone?.()) return;
  }
  if (parents.length + skipped > 0 || rootCount === 0) refuse('the file ends too soon');
  parser.close();
}

export function elementsOf(parent: XmlElement | undefined, name?: string): XmlElement[] {
  return (parent?.children ?? []).filter(
    (child): child is XmlElement => typeof child !== 'string' && (!name || child.name === name),
  );
}

/** The first element down a path of names. */
export function childOf(parent: XmlElement | undefined, ...path: string[]): XmlElement | undefined {
  return path.reduce((element, name) => elementsOf(element, name)[0], parent);
}

/** The outermost elements with one of the names, at any depth. */
export function descendantsOf(parent: XmlElement, ...names: string[]): XmlElement[] {
  return elementsOf(parent).flatMap((child) =>
    names.includes(child.name) ? [child] : descendantsOf(child, ...names),
  );
}

export function plainText(node: XmlElement | string | undefined): string {
  return typeof node === 'object' ? node.children.map(plainText).join('') : (node ?? '');
}
