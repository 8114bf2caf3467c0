import {
  checked,
  Id,
  Refusal,
  Timestamp,
  type Entity,
  type PullQuery,
  type PullReply,
} from '@audit/contracts';

import { updateAccount } from '../../db/repositories/accounts.ts';
import { auditIdsOf, teamLastSynced } from '../../db/repositories/members.ts';
import { organisationRows, withoutClock } from '../../db/repositories/organisations.ts';
import { readPage } from '../../db/repositories/pages.ts';
import { inSnapshot } from '../../db/transactions.ts';
import { checkedEpoch, permissionsOf } from '../access.ts';
import type { Caller } from '../auth/sessions.ts';
import { writerOf } from '../digest.ts';
import type { Server } from '../server.ts';

/** An idle sync should not cost a write each time. */
const LAST_SYNCED_STEP_MS = 60_000;

const iso = (ms: number): string => new Date(ms).toISOString();

/** Each organisation's `since` in milliseconds, or null for one that is pulled from its start. */
function sinceByOrganisation(query: PullQuery, ownOrgIds: string[]): Map<string, number | null> {
  const orgIds = query.orgIds
    ? query.orgIds.split(',').map((id) => checked(Id, id, 'orgIds'))
    : ownOrgIds;
  const times = (query.since ?? '')
    .split(',')
    .map((time) => (time ? Date.parse(checked(Timestamp, time, 'since')) : null));
  if (times.length > 1 && (!query.orgIds || times.length !== orgIds.length)) {
    throw new Refusal('malformed', 'since must hold one time for each of orgIds, or one for all.');
  }
  return new Map(orgIds.map((id, index) => [id, times[times.length > 1 ? index : 0] ?? null]));
}

/** The reply as JSON text: stored records are spliced in without being parsed. */
export async function pull(server: Server, caller: Caller, query: PullQuery): Promise<string> {
  const { userId } = caller;
  const now = server.now();
  if (now - (caller.lastSyncedAt ?? 0) >= LAST_SYNCED_STEP_MS) {
    await updateAccount(server.db, userId, { last_synced_at: now });
  }
  return inSnapshot(server.db, async (db) => {
    const epoch = await checkedEpoch(db, query.epoch);
    const ownOrgIds = (await permissionsOf(db, userId)).map(({ orgId }) => orgId);
    const organisations = await organisationRows(db, ownOrgIds);
    const asked = sinceByOrganisation(query, ownOrgIds);
    const bodies = new Map<Entity, string[]>();
    const cursors = new Map<string, string>();
    let room = server.pageSize;
    let more = false;
    for (const { id: orgId, clock } of organisations) {
      const since = asked.get(orgId);
      if (since === undefined) continue;
      const ownWriter = since !== null && query.deviceId ? writerOf(userId, query.deviceId) : null;
      const request = {
        userId,
        orgId,
        since: since ?? 0,
        clock,
        ownWriter,
        size: Math.max(room, 1),
      };
      const { rows, cursor } = await readPage(db, request);
      for (const { entity, body } of rows) {
        if (!bodies.get(entity)?.push(body)) bodies.set(entity, [body]);
      }
      cursors.set(orgId, iso(cursor));
      room -= rows.length;
      more ||= cursor < clock;
    }
    const auditIds = await auditIdsOf(db, userId, [...cursors.keys()]);
    const team = await teamLastSynced(db, auditIds);
    const heading: Omit<PullReply, 'records'> = {
      epoch,
      serverTime: iso(server.now()),
      cursors: Object.fromEntries(cursors),
      more,
      auditIds,
      organisations: organisations.map(withoutClock),
      lastSynced: Object.fromEntries(
        team.flatMap(({ id, last_synced_at: at }) => (at ? [[id, iso(at)]] : [])),
      ),
    };
    const lists = [...bodies].map(([entity, list]) => `"${entity}":[${list.join(',')}]`);
    return `${JSON.stringify(heading).slice(0, -1)},"records":{${lists.join(',')}}}`;
  });
}
