import { LIMITS, Refusal, type Checklist } from '@audit/contracts';
import { counted, itemsOf } from '@audit/domain';

import { findChecklist } from '../../db/repositories/content.ts';
import type { Db } from '../../db/tables.ts';
import { storeChecklist } from '../setup/content.ts';
import { refuseOddId } from '../setup/people.ts';
import { derivedId, nameKey } from './ids.ts';
import { itemIds, type DraftItem } from './itemIds.ts';
import { isSameJson, type Plan } from './plan.ts';

export type ChecklistFigures = Readonly<{ items: number; sections: number; version: number }>;

type ChecklistDraft = Readonly<{
  id: string;
  standardId: string;
  orgId: string | null;
  /** Without it, a checklist keeps its title, and a new one takes `ownTitle`. */
  title: string | undefined;
  ownTitle: string;
  items: readonly DraftItem[];
}>;

const UNTITLED_SECTION = 'General';

/** Sections in the order in which they first appear. Items without a number are numbered by place. */
function arranged(items: readonly DraftItem[]): DraftItem[][] {
  const hasNumbers = items.some(({ number }) => number);
  const sections = Map.groupBy(items, ({ section }) => nameKey(section || UNTITLED_SECTION));
  return [...sections.values()].map((members, index) =>
    members.map((item, at) => ({
      ...item,
      section: members[0]?.section || UNTITLED_SECTION,
      number: item.number || (hasNumbers ? `(${index + 1}.${at + 1})` : `${index + 1}.${at + 1}`),
    })),
  );
}

function changesNote(before: readonly (DraftItem & { id: string })[], after: Checklist): string {
  const questions = new Map(before.map(({ id, question }) => [id, question]));
  const items = itemsOf(after);
  const kept = items.filter(({ id }) => questions.has(id));
  const reworded = kept.filter(({ id, question }) => questions.get(id) !== question);
  return `Since the last version: ${counted(items.length - kept.length, 'item')} added, ${before.length - kept.length} removed, ${reworded.length} reworded.`;
}

/** The next version of a checklist, unless it would be the same as the last. */
export async function planChecklist(
  db: Db,
  draft: ChecklistDraft,
): Promise<Plan<ChecklistFigures>> {
  const { id, standardId, orgId, items } = draft;
  refuseOddId('The checklist', id);
  if (items.length > LIMITS.checklistItems) {
    throw new Refusal(
      'too_large',
      `A checklist can have at most ${counted(LIMITS.checklistItems, 'item')}, and this would have ${counted(items.length, 'item')}.`,
    );
  }
  const { checklist: latest, orgId: owner = orgId } = (await findChecklist(db, id)) ?? {};
  if (owner !== orgId) {
    const [whose, fix] =
      owner === null
        ? ['is public', 'leave out --org']
        : [`belongs to ${owner}`, `give --org ${owner}`];
    throw new Refusal('invalid', `The checklist "${id}" ${whose}. Use another id, or ${fix}.`);
  }

  const groups = arranged(items);
  const earlier =
    latest?.sections.flatMap(({ title, items: old }) =>
      old.map((item) => ({ ...item, section: title })),
    ) ?? [];
  const ids = itemIds(id, groups.flat(), earlier).values();
  const sections = groups.map((members) => ({
    id: derivedId(id, nameKey(members[0]?.section ?? '')),
    title: members[0]?.section ?? '',
    items: members.map(({ number, question, guidance, citations }) => ({
      id: ids.next().value ?? '',
      number,
      question,
      guidance,
      regulationId: citations[0]?.regulationId ?? null,
      citations,
    })),
  }));
  const title = draft.title?.trim() || latest?.title || draft.ownTitle;
  const same = { id, standardId, title, version: latest?.version ?? 0, sections };
  const figures = { items: items.length, sections: sections.length, version: same.version };
  if (latest && isSameJson(latest, same)) return { figures, notes: [], steps: [] };

  const next = { ...same, version: same.version + 1 };
  return {
    figures: { ...figures, version: next.version },
    notes: latest ? [changesNote(earlier, next)] : [],
    steps: [(write) => storeChecklist(write, next, orgId)],
  };
}
