import { aFinding } from '@audit/contracts/fixtures';

import { answerItem } from '../application/fieldwork/answers.ts';
import { commandAudit } from '../application/fieldwork/commands.ts';
import { saveFinding, type FindingContent } from '../application/fieldwork/findings.ts';
import type { Workspace } from '../application/workspace.ts';

// Work on the test world's `hangar` audit, done through the use cases.

const CITATION = {
  standardId: 'mro:MOE',
  regulationId: 'mro-tools',
  paragraph: '(b)',
  reference: 'MOE 2.5(b)',
};

export async function answerItems(me: Workspace, numbers: number[], result = 'compliant') {
  for (const number of numbers) {
    await answerItem(me, {
      auditId: 'hangar',
      itemId: `item-${number}`,
      change: { result: result as 'na' },
    });
  }
}

/** One that passes the close rules, unless `fields` take something away. */
export function raiseFinding(me: Workspace, fields: Partial<FindingContent> = {}, id = 'f1') {
  const content = aFinding({ categoryId: 'mro-tooling', citations: [CITATION], ...fields });
  return saveFinding(me, { id, auditId: 'hangar', content, seenRev: 0 });
}

export async function closeWithFinding(me: Workspace) {
  await answerItems(me, [1, 2, 3, 4]);
  await raiseFinding(me);
  await commandAudit(me, 'hangar', { action: 'close' });
}
