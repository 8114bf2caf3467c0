import type { Answer, Finding, PushRequest } from '@audit/contracts';
import { aFinding } from '@audit/contracts/fixtures';
import type { CallName, StandIn } from '@audit/server/test-utils';

import { answerItem } from '../application/fieldwork/answers.ts';
import { commandAudit } from '../application/fieldwork/commands.ts';
import { saveFinding } from '../application/fieldwork/findings.ts';
import { keepPhoto } from '../application/fieldwork/photos.ts';
import { syncCentre } from '../application/sync/syncCentre.ts';
import type { Workspace } from '../application/workspace.ts';
import { shownRecord } from '../db/repositories/shown.ts';

// An auditor's steps on the `hangar` audit, for tests that have no screens.

/** Everything that the app does between two calls is a microtask, so one turn lets it finish. */
export const idle = (): Promise<void> => new Promise((resolve) => setImmediate(resolve));

export function answer(app: Workspace, item: number, change: Partial<Answer> = {}) {
  const itemId = `item-${item}`;
  return answerItem(app, { auditId: 'hangar', itemId, change: { result: 'compliant', ...change } });
}

export const shownAnswer = (app: Workspace, item: number) =>
  app.store.read((db) => shownRecord(db, 'answer', `hangar:item-${item}`));

export const shownFinding = (app: Workspace, id = 'f1') =>
  app.store.read((db) => shownRecord(db, 'finding', id));

/** Raises a finding that meets the close rules, or edits it as the user sees it. */
export async function writeFinding(app: Workspace, fields: Partial<Finding> = {}) {
  const { id = 'f1' } = fields;
  const seen = (await shownFinding(app, id))?.record;
  const citation = { standardId: 'mro:MOE', regulationId: 'mro-tools', paragraph: '' };
  const citations = [{ ...citation, reference: 'MOE 2.5' }];
  const content = { ...(seen ?? aFinding({ categoryId: 'mro-tooling', citations })), ...fields };
  return saveFinding(app, { id, auditId: 'hangar', content, seenRev: seen?.rev ?? 0 });
}

export async function takePhotos(app: Workspace, count: number): Promise<string[]> {
  const ids = [];
  while (ids.length < count)
    ids.push((await keepPhoto(app, 'hangar', { uri: `${ids.length}` })).id);
  return ids;
}

export async function answerAllAndClose(app: Workspace): Promise<void> {
  for (const item of [1, 2, 3, 4]) await answer(app, item);
  await commandAudit(app, 'hangar', { action: 'close' });
}

/** What the Sync centre lists. */
export const waiting = async (app: Workspace) => (await app.store.read(syncCentre)).entries;

/** The second argument of each such call so far: its query or its body. */
export function sent<Request>(standIn: StandIn, name: CallName): Request[] {
  return standIn.log.flatMap((call) => (call.name === name ? [call.args[1] as Request] : []));
}

export const pushSizes = (standIn: StandIn): number[] =>
  sent<PushRequest>(standIn, 'push').map(({ changes }) => changes.length);

export async function photosOnServer({ server }: StandIn): Promise<string[]> {
  return (await server.db.selectFrom('photo').select('id').execute()).map(({ id }) => id).sort();
}
