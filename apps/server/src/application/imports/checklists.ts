import { LIMITS, refuseProblems, type Citation, type ImportedChecklist } from '@audit/contracts';

import type { Server } from '../server.ts';
import { planChecklist, type ChecklistFigures } from './checklistVersions.ts';
import { citationReader } from './citations.ts';
import { declaredStandard, openLibrary } from './library.ts';
import { carryOut, listed, type ImportOptions, type ImportResult } from './plan.ts';
import { referenceOnlyEntries } from './referenceOnly.ts';

export type ChecklistOptions = ImportOptions &
  Readonly<{ id: string; standard: string; title?: string }>;

export function importChecklist(
  server: Server,
  file: ImportedChecklist,
  options: ChecklistOptions,
): Promise<ImportResult<ChecklistFigures>> {
  return carryOut(server, options, async (db) => {
    const library = await openLibrary(db, options.orgId);
    const { standard, steps, notes } = declaredStandard(library, options.standard);
    const citationsOf = await citationReader(db, library, standard);
    const referenceOnly = referenceOnlyEntries(library, standard);
    const problems = [...file.problems];

    const items = file.items.map(({ place, references, ...item }) => {
      const citations = new Map<string, Citation>();
      // One more than the limit is enough to refuse.
      for (const cited of references.slice(0, LIMITS.citationsPerRecord + 1).flatMap(citationsOf)) {
        if ('fault' in cited) {
          problems.push({ place, message: cited.fault });
          continue;
        }
        if (cited.note && !notes.includes(cited.note)) notes.push(cited.note);
        const regulationId = cited.notLoaded
          ? referenceOnly.add(cited.notLoaded)
          : cited.citation.regulationId;
        citations.set(`${regulationId ?? cited.citation.reference} ${cited.citation.paragraph}`, {
          ...cited.citation,
          regulationId,
        });
      }
      if (Math.max(references.length, citations.size) > LIMITS.citationsPerRecord) {
        problems.push({
          place,
          message: `An item can have at most ${LIMITS.citationsPerRecord} references.`,
        });
      }
      return { ...item, citations: [...citations.values()] };
    });
    refuseProblems(problems);

    const { id, title } = options;
    const draft = {
      id,
      standardId: standard.id,
      orgId: library.orgId,
      title,
      ownTitle: file.title,
      items,
    };
    const plan = await planChecklist(db, draft);
    const unloaded = referenceOnly.documentNames();
    if (unloaded.length > 0) {
      notes.push(
        `Not loaded, so cited by reference only: ${listed(unloaded)}. Importing their text links it.`,
      );
    }
    return {
      figures: plan.figures,
      notes: [...file.notes, ...notes, ...plan.notes],
      steps: [...steps, ...(await referenceOnly.steps(db)), ...plan.steps],
    };
  });
}
