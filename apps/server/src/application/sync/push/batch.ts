import type { Audit, Change, Entity, Permission, RecordOf } from '@audit/contracts';
import type { Actor } from '@audit/domain';

import { checklistItemIds } from '../../../db/repositories/content.ts';
import {
  nextVersion,
  storedByIds,
  writeStored,
  type Audience,
  type Stored,
} from '../../../db/repositories/records.ts';
import { storeAudit } from '../../auditRecords.ts';
import type { Write } from '../../server.ts';

/** One push's view of the records: read in bulk, changed in memory, written in bulk. */
export type Batch = Readonly<{
  write: Write;
  userId: string;
  writer: string;
  actorIn(orgId: string): Actor;
  preload(entity: Entity, ids: readonly string[]): Promise<void>;
  get<Kind extends Entity>(entity: Kind, id: string): Promise<Stored<Kind> | null>;
  put<Kind extends Entity>(
    entity: Kind,
    id: string,
    record: RecordOf<Kind> | null,
    audience: Audience,
    writer?: string,
  ): Stored<Kind>;
  putAudit(audit: Audit): Promise<Audit>;
  /** Reads something once for the whole push. */
  once<Value>(key: string, read: () => Promise<Value>): Promise<Value>;
  itemIdsOf(audit: Audit): Promise<ReadonlySet<string>>;
  /** Makes the changes so far visible to queries. */
  flush(): Promise<void>;
}>;

/** What a change did: `stored` is the server's copy, and `differs` says that the device needs it. */
export type Applied = Readonly<{ stored: Stored | null; differs: boolean; conflict?: true }>;

export type Apply = (batch: Batch, change: Change) => Promise<Applied>;

export function createBatch(
  write: Write,
  userId: string,
  writer: string,
  permissions: readonly Permission[],
): Batch {
  const known = new Map<string, Stored | null>();
  const unwritten = new Map<string, Stored>();
  const readings = new Map<string, Promise<unknown>>();
  const keyOf = (entity: Entity, id: string): string => `${entity}/${id}`;

  async function preload(entity: Entity, ids: readonly string[]): Promise<void> {
    const unknown = ids.filter((id) => !known.has(keyOf(entity, id)));
    for (const id of unknown) known.set(keyOf(entity, id), null);
    for (const stored of await storedByIds(write.db, entity, unknown))
      known.set(keyOf(entity, stored.id), stored);
  }

  function once<Value>(key: string, read: () => Promise<Value>): Promise<Value> {
    if (!readings.has(key)) readings.set(key, read());
    return readings.get(key) as Promise<Value>;
  }

  return {
    once,
    write,
    userId,
    writer,
    preload,
    actorIn: (orgId) => ({
      userId,
      grants: permissions.find((grant) => grant.orgId === orgId) ?? null,
    }),
    async get<Kind extends Entity>(entity: Kind, id: string) {
      const key = keyOf(entity, id);
      if (!known.has(key)) await preload(entity, [id]);
      return known.get(key) as Stored<Kind> | null;
    },
    put(entity, id, record, { orgId, auditId, readerId }, by = writer) {
      const key = keyOf(entity, id);
      const next = { entity, id, orgId, auditId, readerId, record };
      const stored = nextVersion(known.get(key) ?? null, next, by);
      known.set(key, stored);
      unwritten.set(key, stored);
      return stored;
    },
    putAudit(audit) {
      known.delete(keyOf('audit', audit.id));
      return storeAudit(write, audit);
    },
    itemIdsOf: ({ id, checklistId, checklistVersion }) =>
      once(`items/${id}`, () => checklistItemIds(write.db, checklistId, checklistVersion)),
    async flush() {
      await writeStored(write, [...unwritten.values()]);
      unwritten.clear();
    },
  };
}
