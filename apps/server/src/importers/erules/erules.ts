import type { ImportedDocument, ImportedRegulation, ImportProblem } from '@audit/contracts';
import { counted } from '@audit/domain';

import { unreadable } from '../files/source.ts';
import { oneLine } from '../files/text.ts';
import { elementsOf, type XmlElement, type XmlVisitor } from '../files/xml.ts';
import { outlined, type Block } from '../outline/outline.ts';
import { listNumberer } from './numbering.ts';
import { splitTopicTitle } from './topicTitle.ts';
import { paragraphBlock, tableBlocks, TOKEN, valueOf, wordText } from './word.ts';

const NAMESPACE = 'http://www.easa.europa.eu/erules-export';
const UNWANTED_PART = /\/(?:glossary|media|theme|_rels)\/|\/(?:header|footer|styles|settings)/i;

type Topic = Readonly<{ element: XmlElement; headings: readonly string[] }>;

/** A heading governs the topics and nested lists that follow it, until the next beside it. */
function topicsOf(list: XmlElement, outer: readonly string[]): Topic[] {
  let headings = outer;
  return elementsOf(list).flatMap((element) => {
    if (element.name === 'heading') headings = [...outer, oneLine(element.attributes.title ?? '')];
    if (element.name === 'toc') return topicsOf(element, headings);
    return element.name === 'topic' ? [{ element, headings }] : [];
  });
}

function groupOf(headings: readonly string[]): string {
  const subpart = headings.findLastIndex((heading) => /^subpart\b/i.test(heading));
  return headings.slice(0, subpart < 0 ? 2 : subpart + 1).join(', ');
}

function kindOf(type: string, reference: string): ImportedRegulation['kind'] {
  const prefix = /^(?:AMC|GM)/.exec(type) ?? /\b(?:AMC|GM)/.exec(reference);
  if (!prefix) return 'rule';
  return prefix[0] === 'AMC' ? 'acceptable_means' : 'guidance';
}

/** Several annexes of one export each have an "Appendix I". */
function withinPart(reference: string, headings: readonly string[]): string {
  const part = /\(Part[ -]([^)]{1,20})\)/i.exec(headings.join(' '))?.[1];
  return part && /^appendix \S+$/i.test(reference) ? `${reference} to Part-${part}` : reference;
}

/** Reads a flat Word package. Its parts come in any order, so topics are put together at the end. */
export function erulesReader(): XmlVisitor & { result: () => ImportedDocument } {
  const controlIds = new WeakMap<XmlElement, string>();
  const contents: { owners: string[]; blocks: Block[] }[] = [];
  const footnotes = new Map<string | undefined, string>();
  let [metadata, numbering]: (XmlElement | undefined)[] = [];

  function result(): ImportedDocument {
    if (!metadata)
      throw unreadable(
        'The file is a Word document without eRules metadata, so it is not an EASA eRules export.',
      );
    const topics = topicsOf(metadata, []);
    const bodies = new Map(
      topics.map(({ element }) => [element.attributes['sdt-id'], [] as Block[]]),
    );
    const marker = listNumberer(numbering);
    for (const { owners, blocks } of contents) {
      const body = bodies.get(owners.findLast((id) => bodies.has(id)) ?? '');
      for (const block of blocks) {
        const notes: Block[] = [];
        const text = block.text.replace(TOKEN, (_, kind: string, id: string, level: string) => {
          if (kind === 'list') return `${marker(id, Number(level))} `;
          notes.push({
            kind: 'note',
            text: `Footnote: ${footnotes.get(id) ?? 'missing from the file'}`,
          });
          return '';
        });
        body?.push({ ...block, text: text.replace(/ {2,}/g, ' ').replace(/^ | $/g, '') }, ...notes);
      }
    }

    const regulations: ImportedRegulation[] = [];
    const problems: ImportProblem[] = [];
    const frontMatter: string[] = [];
    for (const { element, headings } of topics) {
      const { TypeOfContent: type = '', ParentIR: parent = '' } = element.attributes;
      const sourceTitle = oneLine(element.attributes['source-title'] ?? '');
      const { reference, title } = splitTopicTitle(sourceTitle);
      if (!sourceTitle || /^easy access/i.test(type) || (!reference && !type)) {
        frontMatter.push(sourceTitle || 'untitled');
        continue;
      }
      const place = { name: `Topic "${sourceTitle}" at line ${element.line}`, order: element.line };
      const body = bodies.get(element.attributes['sdt-id']) ?? [];
      const [first = { text: sourceTitle }, ...rest] = body.filter(({ text }) => text);
      if (body.length === 0) {
        problems.push({
          place,
          message: `Its text (sdt-id ${element.attributes['sdt-id']}) is not in the file.`,
        });
        continue;
      }
      const squeezed = (text: string): string => text.replace(/[^\p{L}\d]/gu, '').toLowerCase();
      const repeatsTitle = squeezed(first.text) === squeezed(sourceTitle) && rest.length > 0;
      regulations.push({
        place,
        reference: withinPart(reference, headings) || sourceTitle.slice(0, 150),
        title,
        kind: kindOf(type, reference),
        ruleReference: splitTopicTitle(oneLine(parent)).reference || null,
        group: groupOf(headings),
        ...outlined(repeatsTitle ? rest : [first, ...rest]),
      });
    }
    if (regulations.length + problems.length === 0) throw unreadable('The export holds no rules.');

    const { 'source-title': name = '', 'pub-time': published } = metadata.attributes;
    const left =
      frontMatter.length > 0
        ? `, and ${counted(frontMatter.length, 'topic')} of front matter: ${frontMatter.join('; ')}`
        : '';
    return {
      name: oneLine(name),
      label: published ? `Published ${oneLine(published).slice(0, 10)}` : null,
      isPublished: true,
      regulations,
      problems,
      notes: [`Left out the cover and page furniture${left}.`],
    };
  }

  return {
    open({ name, attributes }, parents) {
      if (name === 'binaryData' || (name === 'part' && UNWANTED_PART.test(attributes.name ?? '')))
        return 'skip';
      if (name === 'document') {
        const declared = [...parents.map((parent) => parent.attributes), attributes].flatMap(
          Object.values,
        );
        return declared.includes(NAMESPACE) && !/^\/word\//.test(parents[1]?.attributes.name ?? '')
          ? 'keep'
          : 'enter';
      }
      return /^(?:p|tbl|sdtPr|footnote|numbering)$/.test(name) ? 'keep' : 'enter';
    },
    close(element, parents) {
      const { name } = element;
      const control = parents.at(-1);
      if (name === 'document' && element.children.length > 0) metadata = element;
      else if (name === 'numbering') numbering = element;
      else if (name === 'footnote')
        footnotes.set(element.attributes.id, wordText(element).replace(TOKEN, ''));
      else if (name === 'sdtPr' && control) controlIds.set(control, valueOf(element, 'id') ?? '');
      else if (name === 'p' || name === 'tbl') {
        contents.push({
          owners: parents.flatMap((parent) => controlIds.get(parent) ?? []),
          blocks: name === 'p' ? [paragraphBlock(element)] : tableBlocks(element),
        });
      }
    },
    result,
  };
}
