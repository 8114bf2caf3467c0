import type { TestUser } from '@audit/server/test-utils';
import * as fc from 'fast-check';

import { pendingChanges } from '../../db/repositories/queue.ts';
import type { Store } from '../../db/store.ts';
import { idle } from '../shortcuts.ts';
import { checkEnd } from './endChecks.ts';
import { takeStep } from './events.ts';
import type { Handset } from './handset.ts';
import type { Holder } from './ledger.ts';
import { diceOf, scenarios, type Dice, type Scenario } from './scenario.ts';
import { settle } from './settling.ts';
import { createWorld, type World } from './world.ts';

const MOST_ROUNDS = 20;

/** Syncs one user's database on a good link, and settles its conflicts one way or the other. */
async function catchUp(world: World, handset: Handset, user: TestUser, dice: Dice) {
  for (let round = 0; round < MOST_ROUNDS; round += 1) {
    const app = await (handset.user === user ? handset.open() : handset.signIn(user));
    if (!app) continue;
    if (!handset.wire.isBusy()) await handset.attempt(app.engine.sync());
    await handset.finishCalls();
    if (app.engine.status.get().failure || app !== (await handset.open())) continue;
    const waiting = await app.store.read(pendingChanges);
    const conflicts = waiting.filter(({ status }) => status === 'conflict');
    if (conflicts.length === 0) return app.store;
    const turn = { world, app, holder: `${handset.name}/${user}`, dice };
    for (const conflict of new Map(conflicts.map((one) => [one.subject, one])).values()) {
      await settle(turn, conflict);
    }
  }
  throw new Error(`${user} on ${handset.name} cannot finish a sync on a good link.`);
}

/** The trouble ends, and everyone syncs until a whole round has sent nothing. */
async function calmDown(world: World, dice: Dice): Promise<Map<Holder, Store>> {
  world.note('the links are good from here');
  for (const handset of world.handsets) {
    handset.killAfter(Infinity);
    handset.phone.setNetwork({ online: true });
    await idle();
    await handset.finishCalls();
    await handset.wire.deliverStragglers();
  }
  const holders = world.handsets.flatMap((handset) =>
    [...handset.users].map((user) => ({ handset, user })),
  );
  const stores = new Map<Holder, Store>();
  for (let turn = 0, upToDate = 0; upToDate < holders.length; turn += 1) {
    if (turn > MOST_ROUNDS * holders.length) throw new Error('The devices never stop pushing.');
    const { handset, user } = holders[turn % holders.length]!;
    const pushesBefore = world.pushes.length;
    stores.set(`${handset.name}/${user}`, await catchUp(world, handset, user, dice));
    // On a shared phone the last user's sync may push after this one's has pulled.
    const afterPushing = handset.users.size === 1 ? 1 : 0;
    upToDate = world.pushes.length === pushesBefore ? upToDate + 1 : afterPushing;
  }
  return stores;
}

/** Throws if a promise of the sync is broken. `story` is told what happened, line by line. */
export async function runScenario(scenario: Scenario, story: string[] = []): Promise<void> {
  const world = await createWorld(scenario, story);
  try {
    for (const step of scenario.steps) await takeStep(world, step);
    const stores = await calmDown(world, diceOf(scenario.steps.at(-1)?.dice ?? 0));
    if (world.crashes.length === 0) await checkEnd(world, stores);
  } finally {
    await world.close();
    if (world.crashes.length > 0) throw world.crashes[0];
  }
}

/** Null when the seed passes; otherwise what broke, and the shortest story found that breaks it. */
export async function simulate(seed: number): Promise<string | null> {
  let shortest: string[] = [];
  const property = fc.property(scenarios, (scenario) => {
    const story: string[] = [];
    return runScenario(scenario, story).catch((error: Error) => {
      shortest = [...story, '', String(error.stack)];
      throw error;
    });
  });
  return fc.assert(property, { seed, numRuns: 1, plugins: [fc.unbiased()] }).then(
    () => null,
    (error: Error) =>
      `${shortest.join('\n') || error.stack}\n\n` +
      `Seed ${seed} failed. Replay it: ./dev simulate --seed ${seed}`,
  );
}
