import { membershipId, PulledRecords, type Entity } from '@audit/contracts';
import assert from 'node:assert';

import { unsentWork, type UnsentWork } from '../../application/sync/unsentWork.ts';
import { serverCopies } from '../../db/repositories/records.ts';
import type { Store } from '../../db/store.ts';
import { carries, deletionMark, marksIn, type Holder } from './ledger.ts';
import { checkServer, type Logged } from './serverChecks.ts';
import { asFound } from './settling.ts';
import type { World } from './world.ts';

type AnyRecord = { id: string; auditId?: string; orgId?: string | null };
type Records = Map<Entity, AnyRecord[]>;

const ENTITIES = Object.keys(PulledRecords.properties) as Entity[];

const byId = (a: AnyRecord, b: AnyRecord) => (a.id < b.id ? -1 : 1);

/** Worked out from the records alone, with nothing of the server's pull. */
async function visibleTo({ standIn }: World, userId: string) {
  const own = (await standIn.records('permission')).filter((grant) => grant.userId === userId);
  const inOrg = (orgId?: string | null) => own.some((grant) => grant.orgId === orgId);
  const audits = (await standIn.records('audit')).filter(
    (audit) => inOrg(audit.orgId) && [audit.leadUserId, ...audit.teamUserIds].includes(userId),
  );
  return (entity: Entity, { id, auditId, orgId }: AnyRecord): boolean => {
    const audit = audits.find((one) => one.id === (entity === 'audit' ? id : auditId));
    if (entity === 'lateEntry') return audit?.leadUserId === userId;
    if (entity === 'permission') return id === membershipId(orgId ?? '', userId);
    return entity === 'audit' || auditId ? audit !== undefined : inOrg(orgId);
  };
}

async function checkAgreement(world: World, onServer: Records, holder: Holder, store: Store) {
  const isVisible = await visibleTo(world, await store.read(async ({ userId }) => userId));
  for (const [entity, records] of onServer) {
    const held: AnyRecord[] = await store.read((db) => serverCopies(db, entity));
    const due = records.filter((record) => isVisible(entity, record));
    try {
      assert.deepStrictEqual(held.sort(byId), due.sort(byId));
    } catch (error) {
      throw new Error(
        `${holder} disagrees with the server: ${entity}. ${(error as Error).message}`,
      );
    }
  }
}

function checkDrained(holder: Holder, { changes, photos }: UnsentWork): void {
  for (const { status, label } of [...changes, ...photos]) {
    assert.equal(status, 'refused', `The queue of ${holder} did not drain: ${label} is ${status}.`);
  }
}

/** An edit that its author followed with another is carried by that one, so the last ones decide. */
function checkNothingLost(world: World, accepted: Logged[], unsent: Map<Holder, UnsentWork>): void {
  const last = new Map(world.ledger.edits.map((edit) => [`${edit.holder} ${edit.subject}`, edit]));
  for (const edit of last.values()) {
    const { holder, subject } = edit;
    const logged = accepted.findLast((row) => row.holder === holder && row.subject === subject);
    const notApplied = unsent.get(holder)?.changes.filter((change) => change.subject === subject);
    assert(
      edit.dropped ||
        (logged && carries(logged, edit)) ||
        notApplied?.some((change) => carries(asFound(change), edit)),
      `Lost: ${holder} saved ${edit.op} ${subject} ${edit.signs.join(' ')}.`,
    );
  }
}

async function checkNoPhotoLost({ standIn, ledger }: World, unsent: Map<Holder, UnsentWork>) {
  const arrived = await standIn.server.db.selectFrom('photo').select('id').execute();
  for (const [photoId, holder] of ledger.photos) {
    const known = [...arrived, ...(unsent.get(holder)?.photos ?? [])];
    assert(
      known.some(({ id }) => id === photoId),
      `Lost: photo ${photoId} of ${holder}.`,
    );
  }
}

/** Each device's last word on an answer or a finding still shows, or someone saw it and wrote on. */
function checkNothingOverwritten({ ledger }: World, accepted: Logged[], onServer: Records): void {
  const last = new Map(accepted.map((row) => [`${row.holder} ${row.subject}`, row]));
  for (const { holder, subject, op, payload } of last.values()) {
    const [entity, id = ''] = subject.split('/');
    if (entity !== 'answer' && entity !== 'finding') continue;
    const record = onServer.get(entity)?.find((candidate) => candidate.id === id);
    const standing = record ? JSON.stringify({ ...record, history: null }) : deletionMark(id);
    const mark = op === 'delete' ? deletionMark(id) : marksIn(payload)[0]!;
    assert(
      standing.includes(mark) || ledger.wasSeenByAnother(mark, holder),
      `Overwritten unseen: ${mark} of ${holder} on ${subject}.`,
    );
  }
}

/** What must hold once every device has synced and every conflict is settled. */
export async function checkEnd(world: World, stores: ReadonlyMap<Holder, Store>): Promise<void> {
  const accepted = (await checkServer(world)).filter(({ result }) => result.status === 'accepted');
  const onServer: Records = new Map();
  for (const entity of ENTITIES) {
    onServer.set(entity, (await world.standIn.records(entity)) as AnyRecord[]);
  }
  const unsent = new Map<Holder, UnsentWork>();
  for (const [holder, store] of stores) unsent.set(holder, await store.read(unsentWork));
  for (const [holder, work] of unsent) checkDrained(holder, work);
  checkNothingLost(world, accepted, unsent);
  await checkNoPhotoLost(world, unsent);
  checkNothingOverwritten(world, accepted, onServer);
  for (const [holder, store] of stores) await checkAgreement(world, onServer, holder, store);
}
