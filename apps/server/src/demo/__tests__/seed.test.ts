import { AUDIT_STATES, type AuditPackage } from '@audit/contracts';
import { BUILT_IN_STANDARDS, itemsOf, localDay, requirementText } from '@audit/domain';

import { closeObstacles } from '../../application/auditRecords.ts';
import { importChecklist } from '../../application/imports/index.ts';
import { listAudits } from '../../application/operations/lists.ts';
import type { Server } from '../../application/server.ts';
import { auditPackage } from '../../application/sync/auditPackage.ts';
import { file } from '../../importers/__tests__/files.ts';
import { readChecklist } from '../../importers/index.ts';
import { testServer } from '../../test-utils/database.ts';
import { seedDemo } from '../seed.ts';

async function demo() {
  const server = await testServer();
  await seedDemo(server);
  const packageOf = async (auditId: string): Promise<AuditPackage> =>
    JSON.parse(await auditPackage(server, 'demo-lead', auditId, {}));
  return { server, audits: await listAudits(server), packageOf };
}

test('every state and standard is there, and only our own manuals have text', async () => {
  const { audits, packageOf } = await demo();
  expect(new Set(audits.map(({ state }) => state))).toEqual(new Set(AUDIT_STATES));
  const entries = [];
  for (const { id } of audits) entries.push(...(await packageOf(id)).regulations);
  const real = new Set(BUILT_IN_STANDARDS.map(({ id }) => id));
  const withoutText = entries.filter(({ text }) => !text);
  expect(new Set(withoutText.map(({ standardId }) => standardId))).toEqual(real);
  expect(entries.filter(({ text, standardId }) => text && real.has(standardId))).toEqual([]);
  expect(entries.filter(({ title }) => !title)).toEqual([]);
});

test("today's hangar audit is untouched, cites paragraphs with text, and shows repeats", async () => {
  const { audits, packageOf } = await demo();
  expect(audits.find(({ id }) => id === 'demo-hangar')).toMatchObject({
    state: 'assigned',
    downloaded: false,
    plannedDate: localDay(Date.now()),
    teamEmails: ['member@example.com'],
  });
  const { checklist, regulations, earlierFindings } = await packageOf('demo-hangar');
  for (const { citations } of itemsOf(checklist)) {
    const cited = regulations.find(({ id }) => id === citations[0].regulationId)!;
    expect(citations[0].paragraph).not.toBeNull();
    expect(requirementText(cited, citations[0].paragraph)).not.toBe('');
  }
  expect(earlierFindings).toHaveLength(3);
});

test('a checklist that cites one more reference leaves the others their titles', async () => {
  const { server, packageOf } = await demo();
  const path = file('Question,Reference\nIs the system reviewed?,145.A.200\n');
  const place = { id: 'more', standard: 'EASA', orgId: 'demo-maintenance' };
  await importChecklist(server, await readChecklist(path, {}), place);
  const { regulations } = await packageOf('demo-hangar');
  expect(regulations.filter(({ title }) => !title).map(({ reference }) => reference)).toEqual([
    '145.A.200',
  ]);
});

test('the trainee sees one audit, which lacks nothing but permission to close', async () => {
  const { server, audits } = await demo();
  const seen = audits.filter(({ teamEmails }) => teamEmails.includes('trainee@example.com'));
  expect(seen).toMatchObject([{ state: 'in_progress' }]);
  expect(await closeObstacles(server.db, seen[0])).toBe('');
});

test('a seeding that is cut short again and again ends like one that was not', async () => {
  const recordsOf = ({ db }: Server) =>
    db
      .selectFrom('record')
      .select(['entity', 'id', 'rev'])
      .orderBy('entity')
      .orderBy('id')
      .execute();
  const server = await testServer();
  let cuts = 0;
  for (let finished = false; !finished;) {
    let statements = 7 + 61 * cuts;
    const db = server.db.withPlugin({
      transformQuery({ node }) {
        if (statements-- <= 0) throw new Error('Cut short');
        return node;
      },
      transformResult: async ({ result }) => result,
    });
    finished = await seedDemo({ ...server, db }).then(
      () => true,
      (error) => {
        expect(error.message).toBe('Cut short');
        cuts += 1;
        return false;
      },
    );
  }
  expect(cuts).toBeGreaterThan(5);
  expect(await recordsOf(server)).toEqual(await recordsOf((await demo()).server));
});
