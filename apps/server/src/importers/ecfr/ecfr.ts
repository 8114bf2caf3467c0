import type { ImportedDocument, ImportedRegulation, ImportProblem } from '@audit/contracts';
import { counted } from '@audit/domain';

import { unreadable } from '../files/source.ts';
import { oneLine } from '../files/text.ts';
import {
  childOf,
  descendantsOf,
  elementsOf,
  type XmlElement,
  type XmlVisitor,
} from '../files/xml.ts';
import { outlined, type Block } from '../outline/outline.ts';
import { blocksOf, HISTORY, lineOf } from './blocks.ts';

export const ECFR_ROOT = /^(?:DIV[1-9]|DLPSTEXTCLASS|ECFR)$/;
const WRAPPER = /^(?:DIV[1-7]|DLPSTEXTCLASS|ECFR|TEXT|BODY|ECFRBRWS)$/;
const ENTRY = /^DIV[89]$/;

/** A title, chapter, part, subpart or subject group that is being read. */
type Division = { element: XmlElement; heading: string; ownText: Block[] };

/** "Appendix A to Subpart B of Part 43" as it is cited: "Part 43 Subpart B Appendix A". */
function appendixName(typed: string, part: string | undefined): string {
  const [, name = typed, subpart = '', ownPart = part] =
    /^(.{1,200}?) (?:to|of) (?:(Subpart \S+) of )?Part (\S+)$/i.exec(typed) ?? [];
  const short = name.replace(/^(?:Special Federal Aviation Regulation|SFAR)(?: No\.)?/i, 'SFAR');
  return [ownPart && `Part ${ownPart}`, subpart, short].filter(Boolean).join(' ');
}

function bodyOf(entry: XmlElement): Block[] {
  const head = childOf(entry, 'HEAD');
  const blocks = blocksOf({ ...entry, children: entry.children.filter((child) => child !== head) });
  // Some appendices stand wholly in an extract.
  const isAllQuoted = blocks.every((block) => block.isQuoted || block.kind);
  return isAllQuoted ? blocks.map((block) => ({ ...block, isQuoted: false })) : blocks;
}

/** Reads a title, or any division of one. `givenName` supplies the title's number if the file lacks it. */
export function ecfrReader(givenName: string): XmlVisitor & { result: () => ImportedDocument } {
  const divisions: Division[] = [];
  const regulations: ImportedRegulation[] = [];
  const problems: ImportProblem[] = [];
  let title = /(\d+) ?CFR|title[ _-]?(\d+)/i.exec(givenName)?.slice(1).join('');
  let [name, isWholeTitle, historyCount] = ['', false, 0];
  let [label, rootPart]: (string | undefined)[] = [];

  const divisionOf = (tag: string): Division | undefined =>
    divisions.findLast(({ element }) => element.name === tag);

  function cited(rest: string): string {
    if (title) return `${title} CFR ${rest}`.trim();
    throw unreadable(
      'The file does not say which title of the CFR it is from. Name it with --document, such as --document "14 CFR Part 145".',
    );
  }

  function add(element: XmlElement, reference: string, heading: string, body: Block[]): void {
    const isOnePart = !isWholeTitle && !/^DIV[1-4]$/.test(divisions[0]?.element.name ?? '');
    const groups = [
      isOnePart ? undefined : divisionOf('DIV5'),
      divisionOf('DIV6') ?? divisionOf('DIV7'),
    ];
    // What a part or subpart says before its first section has no entry of its own to stand in.
    const inherited = divisions.flatMap((division) =>
      division.ownText.splice(0).map((block): Block => {
        const isRunning = !block.kind || block.kind === 'note' || block.kind === 'heading';
        return isRunning ? { kind: 'note', text: `${division.heading}: ${block.text}` } : block;
      }),
    );
    regulations.push({
      place: { name: `<${element.name}> at line ${element.line}`, order: element.line },
      reference,
      title: heading,
      kind: 'rule',
      ruleReference: null,
      group: groups.flatMap((group) => group?.heading || []).join(', '),
      ...outlined([
        ...(body.length > 0 ? body : [{ text: heading || '[Reserved]' }]),
        ...inherited,
      ]),
    });
  }

  function addEntry(element: XmlElement): void {
    const head = lineOf(childOf(element, 'HEAD'));
    const isSection = element.name === 'DIV8';
    const [, headNumber = '', heading = head] =
      (isSection
        ? /^(?:§+|Sec\.|Section) ?(\S+(?: ?[-–] ?\d\S*)?) ?(.*)$/.exec(head)
        : /^(.{1,200}?) ?(?:—|--|(?=\[Reserved))(.*)$/i.exec(head)) ?? [];
    const number =
      oneLine(element.attributes.N ?? '').replace(/^§+ ?/, '') ||
      headNumber ||
      (isSection ? '' : head);
    if (!number) {
      const place = { name: `<${element.name}> at line ${element.line}`, order: element.line };
      problems.push({ place, message: 'It has no number, neither in N nor in its HEAD.' });
      return;
    }
    const part = divisionOf('DIV5')?.element.attributes.N ?? rootPart;
    const reference = cited(isSection ? number : appendixName(number, part));
    if (divisions.length === 0) name ||= reference;
    historyCount += descendantsOf(element, ...HISTORY).length;
    const own = heading.startsWith(`${number} `) ? heading.slice(number.length + 1) : heading;
    add(element, reference, own, bodyOf(element));
  }

  function divisionName({ element }: Division): string {
    const part = divisionOf('DIV5')?.element.attributes.N ?? rootPart;
    const kind = { DIV3: 'Chapter', DIV4: 'Subchapter', DIV6: 'Subpart' }[element.name];
    const own = kind ? `${kind} ${element.attributes.N}` : '';
    return cited([part && `Part ${part}`, own].filter(Boolean).join(' '));
  }

  function closeDivision(division: Division): void {
    if (division.ownText.length > 0) {
      add(division.element, divisionName(division), division.heading, division.ownText.splice(0));
    }
    if (divisions.length === 1 && !name) {
      const subject = /—(.+?)(?:--Volume \d+)?$/.exec(division.heading)?.[1];
      name = [divisionName(division), subject].filter(Boolean).join(' — ');
    }
    divisions.pop();
  }

  return {
    open(element, parents) {
      const { name: tag, attributes } = element;
      const path = attributes.hierarchy_metadata ?? '';
      title =
        /\/title-(\d+)/.exec(path)?.[1] ?? /^(\d+):/.exec(attributes.NODE ?? '')?.[1] ?? title;
      if (parents.length === 0) rootPart = /\/part-([\w-]+)/.exec(path)?.[1];
      if (tag === 'DIV1') {
        isWholeTitle = true;
        // In a bulk file N counts volumes, and NODE has the title.
        if (!attributes.NODE && !path) title = attributes.N ?? title;
      }
      if (tag === 'HEADER' || tag === 'CFRTOC' || tag === 'VOLUME') return 'skip';
      if (!WRAPPER.test(tag)) return 'keep';
      if (tag.startsWith('DIV')) divisions.push({ element, heading: '', ownText: [] });
      return 'enter';
    },
    close(element) {
      const division = divisions.at(-1);
      if (ENTRY.test(element.name)) addEntry(element);
      else if (element === division?.element) closeDivision(division);
      else if (element.name === 'AMDDATE')
        label ??= `Amended to ${lineOf(element).replace(/ ?\(.*/, '')}`;
      else if (HISTORY.has(element.name)) historyCount++;
      else if (division && element.name === 'HEAD' && !division.heading)
        division.heading = lineOf(element);
      else if (elementsOf(element).some((child) => ENTRY.test(child.name))) {
        descendantsOf(element, 'DIV8', 'DIV9').forEach(addEntry);
      } else for (const block of blocksOf(element)) division?.ownText.push(block);
    },
    result() {
      const history = counted(historyCount, 'note');
      const notes = [
        historyCount > 0 && `Left out ${history} of authority, source and amendment history.`,
        regulations.length === 0 && 'The file is reserved: it has no sections.',
      ].filter((note) => note !== false);
      if (!name) throw unreadable('The file holds no title, part or section of the CFR.');
      return { name, label: label ?? null, isPublished: true, regulations, problems, notes };
    },
  };
}
