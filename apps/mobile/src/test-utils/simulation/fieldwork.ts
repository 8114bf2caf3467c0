import { ANSWER_RESULTS, answerId, type AuditCommand, type Finding } from '@audit/contracts';
import { aFinding } from '@audit/contracts/fixtures';
import { auditAfterCommand } from '@audit/domain';

import { answerItem } from '../../application/fieldwork/answers.ts';
import { blockersOf, commandAudit } from '../../application/fieldwork/commands.ts';
import * as findings from '../../application/fieldwork/findings.ts';
import { saveInspection } from '../../application/fieldwork/inspections.ts';
import { keepPhoto } from '../../application/fieldwork/photos.ts';
import { proposeTaxonomyEntry } from '../../application/fieldwork/proposals.ts';
import { downloadAudit } from '../../application/sync/download.ts';
import { seenCursor, submitAudit, syncForSubmit } from '../../application/sync/submit.ts';
import type { Workspace } from '../../application/workspace.ts';
import { putDraft } from '../../db/repositories/drafts.ts';
import { shownAudit, shownRecord, shownRecords } from '../../db/repositories/shown.ts';
import type { Handset } from './handset.ts';
import { deletionMark, marksIn, type Edit, type Holder } from './ledger.ts';
import type { Dice } from './scenario.ts';
import { AUDITS, ITEM_IDS, PEOPLE, type AuditId, type World } from './world.ts';

/** One user's turn with the app open on one audit. */
export type Turn = Readonly<{
  world: World;
  handset: Handset;
  app: Workspace;
  holder: Holder;
  auditId: AuditId;
  dice: Dice;
}>;

function saved({ world, holder }: Turn, edit: Omit<Edit, 'holder'>, over?: object | null): void {
  world.note(`  ${holder} saved ${edit.op} ${edit.subject} ${edit.signs.join(' ')}`);
  world.ledger.edits.push({ ...edit, holder });
  world.ledger.replacedKnowingly(holder, marksIn(JSON.stringify({ ...over, history: null })));
}

/** Saves a record with its photos as they were, or with one more, or with one less. */
async function withPhotos(
  { world, app, holder, auditId, dice }: Turn,
  before: readonly string[],
  save: (photoIds: string[]) => Promise<unknown>,
): Promise<void> {
  const choice = dice.below(8);
  const added = choice < 2 ? [(await keepPhoto(app, auditId, { uri: holder })).id] : [];
  await save([...before.slice(choice === 2 ? 1 : 0), ...added]);
  for (const id of added) world.ledger.photos.set(id, holder);
  if (choice === 2) giveUpPhotos({ world, holder }, before.slice(0, 1));
}

export function giveUpPhotos(turn: Pick<Turn, 'world' | 'holder'>, ids: readonly string[]): void {
  const { photos } = turn.world.ledger;
  for (const id of ids) if (photos.get(id) === turn.holder) photos.delete(id);
}

async function someRecord<Kind extends 'finding' | 'inspection'>(turn: Turn, entity: Kind) {
  const shown = await turn.app.store.read((db) => shownRecords(db, entity, turn.auditId));
  return turn.dice.pick<(typeof shown)[0] | undefined>(shown)?.record;
}

async function answer(
  turn: Turn,
  itemId = turn.dice.pick(ITEM_IDS),
  result = turn.dice.pick([...ANSWER_RESULTS, null]),
): Promise<void> {
  const { app, auditId } = turn;
  const id = answerId(auditId, itemId);
  const seen = (await app.store.read((db) => shownRecord(db, 'answer', id)))?.record;
  const comment = turn.world.ledger.newMark();
  await withPhotos(turn, seen?.photoIds ?? [], (photoIds) => {
    const change = { result, comment, photoIds };
    return answerItem(app, { auditId, itemId, change, seenRev: seen?.rev ?? 0 });
  });
  saved(turn, { subject: `answer/${id}`, op: 'upsert', signs: [comment] }, seen);
}

async function saveFinding(turn: Turn, seen: Finding, changes: Partial<Finding> = {}) {
  const { id, auditId, rev: seenRev } = seen;
  const title = turn.world.ledger.newMark();
  const shown = await turn.app.store.read((db) => shownRecord(db, 'finding', id));
  await withPhotos({ ...turn, auditId: auditId as AuditId }, seen.photoIds, (photoIds) => {
    const content = { ...seen, ...changes, title, photoIds };
    return findings.saveFinding(turn.app, { id, auditId, content, seenRev });
  });
  // A form saves the whole finding, so a photo that it does not show is taken out.
  giveUpPhotos(
    turn,
    shown?.record.photoIds.filter((photo) => !seen.photoIds.includes(photo)) ?? [],
  );
  const { holder, world } = turn;
  const subject = `finding/${id}`;
  const last = world.ledger.edits.findLast(
    (one) => one.holder === holder && one.subject === subject,
  );
  // Whoever deleted it themselves, and then saves its open form, knows that it was deleted.
  if (last?.op === 'delete') world.ledger.replacedKnowingly(holder, [deletionMark(id)]);
  saved(turn, { subject, op: 'upsert', signs: [title] }, seen);
}

function raise(turn: Turn, changes: Partial<Finding> = {}): Promise<void> {
  const { auditId, app, dice } = turn;
  const orgId = AUDITS[auditId];
  const regulationId = `${orgId}-tools`;
  const blank = aFinding({
    id: app.device.newId(),
    auditId,
    rev: 0,
    itemIds: [dice.pick(ITEM_IDS)],
    categoryId: `${orgId}-tooling`,
    citations: [{ standardId: `${orgId}:MOE`, regulationId, paragraph: '', reference: 'MOE 2.5' }],
  });
  return saveFinding(turn, blank, changes);
}

async function command(turn: Turn, order: AuditCommand): Promise<void> {
  const { app, auditId } = turn;
  const audit = await app.store.read((db) => shownAudit(db, auditId));
  await commandAudit(app, auditId, order);
  if (!audit || auditAfterCommand(audit, order, audit.updatedAt) === audit) return;
  const subject = `audit/${auditId}/${order.userId ?? ''}`;
  saved(turn, { subject, op: 'upsert', signs: [`"action":"${order.action}"`] });
}

async function close(turn: Turn): Promise<void> {
  for (const blocker of await turn.app.store.read((db) => blockersOf(db, turn.auditId))) {
    if ('item' in blocker) await answer(turn, blocker.item.id, 'compliant');
  }
  await command(turn, { action: 'close' });
}

export const FIELDWORK = {
  answer: (turn) => answer(turn),
  raise: (turn) => raise(turn),
  async openFinding(turn) {
    const finding = await someRecord(turn, 'finding');
    if (!finding) return;
    const { id, auditId, rev: seenRev } = finding;
    const draft = { id, auditId, entity: 'finding', seenRev, body: finding } as const;
    await turn.app.store.write((db) => putDraft(db, draft));
    turn.handset.form = finding;
  },
  async editFinding(turn) {
    const seen = turn.handset.form ?? (await someRecord(turn, 'finding'));
    turn.handset.form = null;
    await (seen ? saveFinding(turn, seen) : raise(turn));
  },
  async review(turn) {
    const seen = await someRecord(turn, 'finding');
    if (seen?.state !== 'draft') return;
    await findings.reviewFinding(turn.app, seen.id, seen.rev);
    const signs = [seen.title, '"state":"reviewed"'];
    saved(turn, { subject: `finding/${seen.id}`, op: 'upsert', signs }, seen);
  },
  async deleteFinding(turn) {
    const seen = await someRecord(turn, 'finding');
    if (!seen) return;
    await findings.deleteFinding(turn.app, seen.id);
    giveUpPhotos(turn, seen.photoIds);
    saved(turn, { subject: `finding/${seen.id}`, op: 'delete', signs: [] }, seen);
  },
  async propose(turn) {
    const label = turn.world.ledger.newMark();
    const entry = { auditId: turn.auditId, kind: 'category', label, parentId: null } as const;
    const { id: categoryId } = await proposeTaxonomyEntry(turn.app, entry);
    saved(turn, { subject: `taxonomy/${categoryId}`, op: 'upsert', signs: [label] });
    const seen = await someRecord(turn, 'finding');
    await (seen ? saveFinding(turn, seen, { categoryId }) : raise(turn, { categoryId }));
  },
  async inspect(turn) {
    const { app, auditId, dice } = turn;
    const seen = dice.oneIn(4) ? undefined : await someRecord(turn, 'inspection');
    const id = seen?.id ?? app.device.newId();
    const subject = turn.world.ledger.newMark();
    const at = new Date(app.device.clock.now()).toISOString();
    await withPhotos(turn, seen?.photoIds ?? [], (photoIds) => {
      const content = { subject, at, notes: '', kind: 'inspection', result: 'note' } as const;
      return saveInspection(app, { id, auditId, content: { ...content, photoIds } });
    });
    saved(turn, { subject: `inspection/${id}`, op: 'upsert', signs: [subject] });
  },
  close,
  reopen: (turn) => command(turn, { action: 'reopen' }),
  share: (turn) => command(turn, { action: 'share', userId: turn.dice.pick(PEOPLE.slice(1)) }),
  unshare: (turn) => command(turn, { action: 'unshare', userId: turn.dice.pick(PEOPLE.slice(1)) }),
  download: ({ app, auditId }) => downloadAudit(app, auditId),
  async submit(turn) {
    const { world, app, auditId, holder } = turn;
    await close(turn);
    await syncForSubmit(app, auditId);
    const seen = await app.store.read((db) => seenCursor(db, auditId));
    await submitAudit(app, auditId, { seen });
    world.note(`  ${holder} submitted ${auditId}`);
  },
} satisfies Record<string, (turn: Turn) => Promise<unknown>>;
