import {
  keepMine,
  keepServer,
  discardRefused,
  retryRefused,
} from '../../application/sync/settle.ts';
import { pendingChanges, type PendingChange } from '../../db/repositories/queue.ts';
import { serverCopy } from '../../db/repositories/records.ts';
import { giveUpPhotos, type Turn } from './fieldwork.ts';
import { deletionMark, marksIn, type Found } from './ledger.ts';

type Chooser = Omit<Turn, 'auditId' | 'handset'>;

export function asFound({ op, payload }: PendingChange): Found {
  return { op, payload: JSON.stringify(payload) };
}

function dropped(turn: Chooser, subject: string, changes: readonly PendingChange[]): void {
  turn.world.ledger.drop(turn.holder, subject, changes.map(asFound));
  for (const { payload } of changes) {
    giveUpPhotos(turn, (payload as { photoIds?: string[] } | null)?.photoIds ?? []);
  }
}

/** Makes one of the Sync centre's two choices for a conflict or a refused change. */
export async function settle(turn: Chooser, change: PendingChange): Promise<void> {
  const { world, app, holder, dice } = turn;
  const { subject, entityId, status } = change;
  const keeps = dice.oneIn(2);
  world.note(`  ${holder} ${keeps ? 'keeps' : 'gives up'} ${subject} (${status})`);
  if (status === 'refused' && keeps) return retryRefused(app, change);
  if (status === 'refused') {
    await discardRefused(app, change);
    return dropped(turn, subject, [change]);
  }
  if (keeps) {
    const { record, rev } = await app.store.read((db) => serverCopy(db, 'finding', entityId));
    await keepMine(app, change, rev);
    const seen = record ? marksIn(record.title) : [deletionMark(entityId)];
    return world.ledger.replacedKnowingly(holder, seen);
  }
  const waiting = (await app.store.read(pendingChanges)).filter((one) => one.subject === subject);
  await keepServer(app, change);
  dropped(turn, subject, waiting);
}

export async function settleOne(turn: Chooser): Promise<void> {
  const waiting = await turn.app.store.read(pendingChanges);
  const change = turn.dice.pick(waiting.filter(({ status }) => status !== 'queued'));
  if (change) await settle(turn, change);
}
