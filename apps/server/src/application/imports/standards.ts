import { refuseProblems, type ImportedStandards, type Standard } from '@audit/contracts';
import { companyStandard, fold } from '@audit/domain';

import type { Server } from '../server.ts';
import { storeStandards } from '../setup/content.ts';
import { codeFault, openLibrary, standardByCode } from './library.ts';
import { carryOut, isSameJson, listed, type ImportOptions, type ImportResult } from './plan.ts';

const LONGEST_PERIOD = { days: 3650, months: 120 };

function periodFault({ periods }: Standard): string | null {
  const isTooLong = Object.values(periods).some(({ count, unit }) => count > LONGEST_PERIOD[unit]);
  return isTooLong ? 'A period can be at most 10 years.' : null;
}

/** Replaces what the file gives, and leaves the rest. A code that is new adds a standard. */
export function importStandards(
  server: Server,
  file: ImportedStandards,
  options: ImportOptions = {},
): Promise<ImportResult<Readonly<{ standards: number }>>> {
  return carryOut(server, options, async (db) => {
    const library = await openLibrary(db, options.orgId);
    const problems = [...file.problems];
    const places = new Map<string, string>();
    const [changed, added]: [Standard[], string[]] = [[], []];
    for (const { place, changes } of file.entries) {
      const code = changes.code.trim();
      const known = standardByCode(library, code);
      const base = known ?? companyStandard(library.orgId, code);
      const standard = {
        ...base,
        title: changes.title ?? base.title,
        levelWords: { ...base.levelWords, ...changes.levelWords },
        periods: { ...base.periods, ...changes.periods },
        references: changes.references ?? base.references,
      };
      const earlier = places.get(fold(code));
      places.set(fold(code), place.name);
      const faults = [
        codeFault(code),
        periodFault(standard),
        earlier && `${code} is also in ${earlier.toLowerCase()}.`,
        base.orgId !== library.orgId &&
          `${base.code} is shared by all organisations. Leave out --org to change it.`,
      ];
      for (const message of faults) if (message) problems.push({ place, message });
      if (!known) added.push(code);
      if (!known || !isSameJson(known, standard)) changed.push(standard);
    }
    refuseProblems(problems);
    return {
      figures: { standards: file.entries.length },
      notes: [...file.notes, ...(added.length > 0 ? [`New: ${listed(added)}.`] : [])],
      steps: changed.length > 0 ? [(write) => storeStandards(write, changed)] : [],
    };
  });
}
