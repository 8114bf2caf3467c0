import { answerId, type Answer, type AnswerVersion } from '@audit/contracts';
import { sameAnswer, versionOf, type SyncState } from '@audit/domain';

import type { PlacedItem } from '../../db/repositories/checklist.ts';
import { shownRecordsById, type Shown } from '../../db/repositories/shown.ts';
import type { Reader } from '../workspace.ts';

export type ItemView = Readonly<{
  item: PlacedItem;
  answer: Answer | null;
  sync: SyncState;
  /** What the item said before, newest first. */
  history: readonly AnswerVersion[];
}>;

/** An unsent answer carries no history of its own: it is about to replace the server's copy. */
function historyOf({ record, onServer }: Shown<'answer'>): AnswerVersion[] {
  if (!onServer) return [];
  const standing = onServer.concurrent ?? [versionOf(onServer, '')];
  const isReplaced = record !== onServer;
  const replaced = isReplaced ? standing.filter((version) => !sameAnswer(version, record)) : [];
  return [...replaced, ...(onServer.history ?? [])];
}

export async function itemViews(
  db: Reader,
  auditId: string,
  items: readonly PlacedItem[],
): Promise<ItemView[]> {
  const ids = items.map(({ id }) => answerId(auditId, id));
  const answers = await shownRecordsById(db, 'answer', ids);
  const byItem = new Map(answers.map((shown) => [shown.record.itemId, shown]));
  return items.map((item) => {
    const shown = byItem.get(item.id);
    return shown
      ? { item, answer: shown.record, sync: shown.sync, history: historyOf(shown) }
      : { item, answer: null, sync: 'synced', history: [] };
  });
}
