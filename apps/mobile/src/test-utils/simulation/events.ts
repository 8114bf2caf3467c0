import type { RescueFile } from '@audit/contracts';
import {
  ALL_GRANTS,
  changeTeam,
  emailOf,
  grantAccess,
  importRescue,
  revokeAccess,
} from '@audit/server/test-utils';

import { downloadAudit } from '../../application/sync/download.ts';
import { shareRescueFile } from '../../application/sync/rescue.ts';
import { downloadOf } from '../../db/repositories/downloads.ts';
import { shownAudit } from '../../db/repositories/shown.ts';
import { idle } from '../shortcuts.ts';
import { FIELDWORK } from './fieldwork.ts';
import type { Handset } from './handset.ts';
import { diceOf, type Dice, type Step } from './scenario.ts';
import { checkServer } from './serverChecks.ts';
import { settleOne } from './settling.ts';
import { MISHAPS } from './wire.ts';
import { PEOPLE, type World } from './world.ts';

const MINUTE = 60_000;
const YEAR = 365 * 24 * 60 * MINUTE;

async function beginSync(handset: Handset): Promise<void> {
  const app = await handset.open();
  if (app && !handset.wire.isBusy()) await handset.attempt(app.engine.sync());
}

/** Moves a few packets, then spoils the next one or leaves it under way. */
async function limp({ wire }: Handset, dice: Dice): Promise<void> {
  const [moves, choice] = [dice.pick([0, 1, 1, 1, 2, 3, 3, 4, 5, 7]), dice.below(2)];
  for (let move = 0; move < moves; move += 1) await wire.advance(choice);
  if (dice.oneIn(2)) await wire.spoil(dice.pick(['lost', ...MISHAPS]));
}

async function restore(world: World): Promise<void> {
  world.note('  the server goes back to its backup');
  await checkServer(world);
  const { db } = world.standIn.server;
  await world.standIn.restore(world.backup);
  await db.destroy();
  world.submitted.clear();
  await world.onSubmit();
}

/** The quality manager imports a phone's rescue file, at times into a server just restored. */
async function rescue(world: World, handset: Handset, dice: Dice): Promise<void> {
  const app = await handset.open();
  if (app) await handset.attempt(shareRescueFile(app));
  const shared = handset.phone.shared.pop();
  if (!shared) return;
  if (dice.oneIn(3)) await restore(world);
  const file: RescueFile = JSON.parse(shared.content);
  const { epoch } = await world.standIn.server.db
    .selectFrom('server_state')
    .selectAll()
    .executeTakeFirstOrThrow();
  for (const { id, baseRev } of file.changes) {
    world.baseRevs.set(
      id,
      Math.min(file.epoch === epoch ? baseRev : 0, world.baseRevs.get(id) ?? baseRev),
    );
  }
  const photos = async function* () {
    yield* file.photos;
  };
  await handset.attempt(importRescue(world.standIn.server, { ...file, photos }));
}

/** What befalls the users, as opposed to what they do. */
const EVENTS = {
  async sync(_world, handset, dice) {
    await beginSync(handset);
    await handset.finishCalls();
    if (dice.oneIn(2)) await handset.wire.deliverStragglers();
  },
  async badSync(_world, handset, dice) {
    await beginSync(handset);
    await limp(handset, dice);
  },
  toggleNetwork: (_world, { phone }) => phone.setNetwork({ online: !phone.network().online }),
  kill: (_world, handset, dice) =>
    dice.oneIn(4) ? handset.kill() : handset.killAfter(dice.below(80)),
  setClock(_world, { phone }, dice) {
    phone.clock.jumpTo(phone.clock.now() + dice.pick([-9 * YEAR, -MINUTE, MINUTE, 7 * YEAR]));
  },
  wait: (world, _handset, dice) => world.passTime(dice.pick([MINUTE, 40 * MINUTE])),
  grant({ standIn }, { user }, dice) {
    const grants = { ...ALL_GRANTS, canAnswer: !dice.oneIn(6), canRaiseFindings: !dice.oneIn(6) };
    return grantAccess(standIn.server, emailOf(user), dice.pick(['mro', 'mro', 'sea']), grants);
  },
  revoke: ({ standIn }, { user }, dice) =>
    revokeAccess(standIn.server, emailOf(user), dice.pick(['mro', 'sea'])),
  async reassign({ standIn }, handset) {
    const [audit] = await standIn.records('audit', 'hangar');
    const action = audit?.teamUserIds.includes(handset.user) ? 'unshare' : 'share';
    await handset.attempt(changeTeam(standIn.server, 'hangar', action, emailOf(handset.user)));
  },
  switchUser: (_world, handset, dice) => handset.signIn(dice.pick(PEOPLE)),
  backUp: async (world) => (world.backup = await world.standIn.snapshot()),
  restore,
  rescue,
} satisfies Record<string, (world: World, handset: Handset, dice: Dice) => unknown>;

const LEAD_ONLY = ['review', 'share', 'unshare'];
const ACTIONS = { ...FIELDWORK, settle: settleOne };

async function act(world: World, handset: Handset, kind: keyof typeof ACTIONS, dice: Dice) {
  const app = await handset.open();
  if (!app) return;
  const auditId = dice.oneIn(6) ? 'vessel' : 'hangar';
  const turn = {
    world,
    handset,
    app,
    holder: `${handset.name}/${app.userId}`,
    auditId,
    dice,
  } as const;
  const work = async () => {
    const needsDownload = await app.store.read(
      async (db) => !(await downloadOf(db, auditId)) && (await shownAudit(db, auditId)),
    );
    await (needsDownload && kind !== 'settle' ? downloadAudit(app, auditId) : ACTIONS[kind](turn));
  };
  await handset.attempt(work());
  if (kind === 'submit') await (dice.oneIn(2) ? handset.finishCalls() : limp(handset, dice));
}

export async function takeStep(world: World, { kind, phone, dice }: Step): Promise<void> {
  const lead = LEAD_ONLY.includes(kind) && world.handsets.find(({ user }) => user === 'lead');
  const handset = lead || world.handsets[phone]!;
  world.note(`${kind} on ${handset.name} (${handset.user})`);
  // Some steps share a millisecond, so that times tie.
  world.passTime(dice % 3);
  if (kind in EVENTS) await EVENTS[kind as keyof typeof EVENTS](world, handset, diceOf(dice >> 2));
  else await act(world, handset, kind as keyof typeof ACTIONS, diceOf(dice >> 2));
  await idle();
}
