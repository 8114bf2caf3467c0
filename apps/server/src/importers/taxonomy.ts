import { TAXONOMY_KINDS, type ImportedTaxon, type ImportedTaxonomy } from '@audit/contracts';

import type { ReadOptions } from './files/source.ts';
import { oneLine } from './files/text.ts';
import { headingWords } from './tables/headings.ts';
import { readTable, type TableKind } from './tables/readTable.ts';

const TAXONOMY: TableKind<'label' | 'kind' | 'parent'> = {
  rules: {
    label: { isRequired: true, headings: ['label', 'name', 'title|value|term|entry'] },
    kind: { isRequired: true, headings: ['kind', 'type', 'taxonomy|list'] },
    parent: { headings: ['parent(?: label| name)?', 'under|belongs to|part of'] },
  },
  mostRows: 20_000,
  tooLong: 'A taxonomy can have at most 20,000 rows.',
};

function kindIn(cell: string): ImportedTaxon['kind'] | undefined {
  const word = headingWords(cell)
    .replace(/ies$/, 'y')
    .replace(/s$/, '')
    .replace(/^dept$/, 'department');
  return TAXONOMY_KINDS.find((kind) => kind === word);
}

export async function readTaxonomy(
  path: string,
  options: ReadOptions = {},
): Promise<ImportedTaxonomy> {
  const { records, problems, notes } = await readTable(path, TAXONOMY, options);
  const entries: ImportedTaxon[] = [];
  let typedKind = '';
  for (const { place, values } of records) {
    const [label, parent] = [oneLine(values.label), oneLine(values.parent)];
    if (!label && !parent && !values.kind) continue;
    // A kind holds for the rows below it, until the next.
    typedKind = oneLine(values.kind) || typedKind;
    const kind = kindIn(typedKind);
    if (!kind) {
      const message = `The kind ${typedKind ? `"${typedKind}" is not` : 'is empty. It is'} one of: ${TAXONOMY_KINDS.join(', ')}.`;
      problems.push({ place, message });
    } else if (label) entries.push({ place, kind, label, parent });
    else problems.push({ place, message: 'The label is empty.' });
  }
  return { entries, problems, notes };
}
