import {
  RESCUED_SUFFIX,
  type AuditCommand,
  type PushResult,
  type Workflow,
} from '@audit/contracts';
import assert from 'node:assert';

import type { Found, Holder } from './ledger.ts';
import type { World } from './world.ts';

export type Logged = Found &
  Readonly<{ holder: Holder; subject: string; changeId: string; result: PushResult }>;

/** Every change that a device pushed, in the order in which the server took them. */
export async function serverLog({ standIn }: World): Promise<Logged[]> {
  const rows = await standIn.server.db
    .selectFrom('change_log')
    .selectAll()
    .where('change_id', 'like', 'phone%')
    .orderBy('stamp')
    .orderBy('position')
    .execute();
  return rows.map(({ change_id: changeId, user_id, entity, entity_id, op, payload, outcome }) => {
    const command = entity === 'audit' ? (JSON.parse(payload ?? '{}') as AuditCommand) : null;
    return {
      holder: `${changeId.split('-')[0]}/${user_id}${changeId.endsWith(RESCUED_SUFFIX) ? RESCUED_SUFFIX : ''}`,
      subject: `${entity}/${entity_id}${command ? `/${command.userId ?? ''}` : ''}`,
      changeId,
      op,
      payload: payload ?? '',
      result: JSON.parse(outcome),
    };
  });
}

async function checkNothingDoubled({ standIn, pushes }: World): Promise<void> {
  const answers = await standIn.records('answer');
  const items = new Set(answers.map(({ auditId, itemId }) => `${auditId} ${itemId}`));
  assert.equal(items.size, answers.length, 'Doubled: an item has two answers.');
  const rows = await standIn.server.db.selectFrom('record').select(['id', 'writer']).execute();
  const writers = new Map(rows.map(({ id, writer }) => [id, writer]));
  for (const { id, comment, concurrent, history = [] } of answers) {
    // By writer, as a refused answer that is both rescued and retried was sent twice on purpose.
    const versions = [...(concurrent ?? [{ comment, writer: writers.get(id) }]), ...history];
    const marks = versions.map((version) => `${version.comment} by ${version.writer}`);
    assert.equal(new Set(marks).size, marks.length, `Doubled: an answer's versions are ${marks}.`);
  }

  const workflows = await standIn.server.db.selectFrom('workflow').select('body').execute();
  const submitted = (await standIn.records('audit')).filter(({ state }) => state === 'submitted');
  assert.deepEqual(
    workflows
      .map(({ body }) => JSON.parse(body) as Workflow)
      .map(({ id, findingId }) => `${findingId} ${id}`)
      .sort(),
    (await standIn.records('finding'))
      .filter(({ auditId }) => submitted.some(({ id }) => id === auditId))
      .map(({ id, serverWorkflowId }) => `${id} ${serverWorkflowId}`)
      .sort(),
    'Doubled: the workflows are not one for each submitted finding.',
  );

  const outcomes = new Map<string, PushResult>();
  for (const { epoch, results } of pushes.map(({ reply }) => reply)) {
    for (const result of results) {
      const first = outcomes.get(epoch + result.id) ?? result;
      assert.deepEqual(result, first, `Doubled: ${result.id} was given two outcomes.`);
      outcomes.set(epoch + result.id, first);
    }
  }
}

function checkNoSelfConflict({ baseRevs }: World, log: readonly Logged[]): void {
  for (const [index, { result, holder, subject, changeId }] of log.entries()) {
    if (result.status !== 'conflict') continue;
    const baseRev = baseRevs.get(changeId) ?? Infinity;
    const byAnother = (earlier: Logged) =>
      earlier.subject === subject &&
      earlier.holder !== holder &&
      earlier.result.status === 'accepted' &&
      (earlier.result.rev ?? 0) > baseRev;
    assert(log.slice(0, index).some(byAnother), `${holder} conflicted with itself on ${subject}.`);
  }
}

/** What must hold of the server at any moment. It returns the log that it read. */
export async function checkServer(world: World): Promise<Logged[]> {
  const log = await serverLog(world);
  await checkNothingDoubled(world);
  checkNoSelfConflict(world, log);
  for (const [auditId, atSubmit] of world.submitted) {
    const findings = await world.standIn.records('finding', auditId);
    assert.deepEqual(findings, JSON.parse(atSubmit), `A submitted finding of ${auditId} changed.`);
  }
  return log;
}
