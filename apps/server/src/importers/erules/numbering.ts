import { childOf, elementsOf, type XmlElement } from '../files/xml.ts';
import { valueOf } from './word.ts';

const UNITS = ['', 'i', 'ii', 'iii', 'iv', 'v', 'vi', 'vii', 'viii', 'ix'];

function numeral(value: number, format = ''): string {
  let text = String(value);
  if (value < 1 || value > 39) return text;
  if (format.endsWith('Letter'))
    text = String.fromCharCode(97 + ((value - 1) % 26)).repeat(Math.ceil(value / 26));
  if (format.endsWith('Roman')) text = 'x'.repeat(value / 10) + UNITS[value % 10];
  return format.startsWith('upper') ? text.toUpperCase() : text;
}

/** The markers that Word draws for automatic lists. Call it once for each item, in order. */
export function listNumberer(
  numbering: XmlElement | undefined,
): (id: string, level: number) => string {
  const byId = (name: string, id: string): Map<string | undefined, XmlElement> =>
    new Map(elementsOf(numbering, name).map((element) => [element.attributes[id], element]));
  const [lists, formats] = [byId('num', 'numId'), byId('abstractNum', 'abstractNumId')];
  const counters = new Map<string, number[]>();

  return (id, level) => {
    const list = lists.get(id);
    const at = (
      parent: XmlElement | undefined,
      name: string,
      index: number,
    ): XmlElement | undefined =>
      elementsOf(parent, name).find(({ attributes }) => Number(attributes.ilvl) === index);
    const formatAt = (index: number): XmlElement | undefined =>
      childOf(at(list, 'lvlOverride', index), 'lvl') ??
      at(formats.get(valueOf(list, 'abstractNumId')), 'lvl', index);
    const startAt = (index: number): number =>
      Number(
        valueOf(at(list, 'lvlOverride', index), 'startOverride') ??
          valueOf(formatAt(index), 'start') ??
          1,
      );

    if (level > 8 || (valueOf(formatAt(level), 'numFmt') ?? 'bullet') === 'bullet') return '—';
    const counts = (counters.get(id) ?? []).slice(0, level + 1);
    counts[level] = (counts[level] ?? startAt(level) - 1) + 1;
    counters.set(id, counts);
    return (valueOf(formatAt(level), 'lvlText') ?? '')
      .slice(0, 100)
      .replace(/%([1-9])/g, (_, place: string) => {
        const index = Number(place) - 1;
        return numeral(counts[index] ?? startAt(index), valueOf(formatAt(index), 'numFmt'));
      });
  };
}
