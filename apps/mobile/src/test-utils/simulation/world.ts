import type { PushReply, PushRequest } from '@audit/contracts';
import {
  ALL_GRANTS,
  changeTeam,
  createStandIn,
  emailOf,
  grantAccess,
  seededStandIn,
  type CallName,
  type TestUser,
} from '@audit/server/test-utils';
import Database from 'better-sqlite3';

import { auditor } from '../auditor.ts';
import { fakePhone, type FakePhone } from '../fakePhone.ts';
import { createHandset } from './handset.ts';
import { createLedger } from './ledger.ts';
import type { Scenario } from './scenario.ts';

export const AUDITS = { hangar: 'mro', vessel: 'sea' } as const;
export type AuditId = keyof typeof AUDITS;
export const ITEM_IDS = ['item-1', 'item-2'];
/** Each starts on a phone of their own. */
export const PEOPLE: readonly TestUser[] = ['lead', 'member', 'colleague'];

const START = Date.parse('2027-03-01T08:00:00Z');

/** Ids count up, so that a run repeats exactly, and each names the phone that made it. */
function countingPhone(index: number, first: number): FakePhone {
  let count = first;
  return fakePhone({ now: START, newId: () => `phone${index}-${(count += 1)}x` });
}

/** Three people signed in, with their audits downloaded. Every run starts from a copy. */
async function prepareStart() {
  const standIn = await seededStandIn({ itemCount: ITEM_IDS.length, now: () => START });
  await grantAccess(standIn.server, emailOf('member'), 'sea', ALL_GRANTS);
  await changeTeam(standIn.server, 'vessel', 'share', emailOf('member'));
  await changeTeam(standIn.server, 'hangar', 'share', emailOf('colleague'));
  const phones = [];
  for (const [index, user] of PEOPLE.entries()) {
    const download = user === 'colleague' ? ['hangar'] : ['hangar', 'vessel'];
    const { phone } = await auditor(standIn, user, { phone: countingPhone(index, 0), download });
    const databases = [...phone.databases].map(([name, db]) => [name, db.serialize()] as const);
    phones.push({ databases, secrets: phone.secrets });
  }
  return { snapshot: await standIn.snapshot(), phones };
}

let start: ReturnType<typeof prepareStart> | undefined;

export type World = Awaited<ReturnType<typeof createWorld>>;

export async function createWorld({ pageSize, batchSize }: Scenario, story: string[]) {
  const { snapshot, phones } = await (start ??= prepareStart());
  let now = START + 1000;
  const standIn = await createStandIn({ snapshot, pageSize, now: () => now });
  const calls = standIn.connect() as Record<CallName, (...args: unknown[]) => Promise<unknown>>;
  const note = (line: string) => void story.push(line);
  const pushes: { request: PushRequest; reply: PushReply }[] = [];
  const baseRevs = new Map<string, number>();
  const crashes: unknown[] = [];

  async function serve(name: CallName, args: unknown[]): Promise<unknown> {
    const reply = await calls[name](...args);
    if (name === 'push') {
      const push = { request: args[1] as PushRequest, reply: reply as PushReply };
      pushes.push(push);
      for (const [index, { id, op, entityId, baseRev }] of push.request.changes.entries()) {
        baseRevs.set(id, Math.min(baseRev, baseRevs.get(id) ?? baseRev));
        const { status, rev, error } = push.reply.results[index]!;
        note(`  ${id}: ${op} ${entityId} on rev ${baseRev} is ${status}: ${rev ?? error?.code}`);
      }
    }
    if (name === 'submit') await world.onSubmit();
    return reply;
  }

  const handsets = phones.map(({ databases, secrets }, index) => {
    const phone = countingPhone(index, 100);
    for (const [name, bytes] of databases) phone.databases.set(name, new Database(bytes));
    for (const [key, value] of secrets) phone.secrets.set(key, value);
    const onCrash = (error: unknown) => void crashes.push(error);
    const [name, user] = [`phone${index}`, PEOPLE[index]!];
    return createHandset({ name, phone, user, batchSize, serve, note, onCrash });
  });

  const world = {
    standIn,
    handsets,
    ledger: createLedger(),
    note,
    pushes,
    /** The lowest with which each change was sent. */
    baseRevs,
    crashes,
    backup: snapshot,
    /** Each submitted audit's findings, as they were at its first submit. */
    submitted: new Map<string, string>(),
    async onSubmit(): Promise<void> {
      for (const { id, state } of await standIn.records('audit')) {
        if (state !== 'submitted' || world.submitted.has(id)) continue;
        world.submitted.set(id, JSON.stringify(await standIn.records('finding', id)));
      }
    },
    passTime(ms: number): void {
      now += ms;
      for (const { phone } of handsets) phone.clock.advance(ms);
    },
    async close(): Promise<void> {
      for (const { phone } of handsets) {
        phone.kill();
        for (const database of phone.databases.values()) database.close();
      }
      await standIn.close();
    },
  };
  return world;
}
