import { seededStandIn } from '@audit/server/test-utils';
import * as fc from 'fast-check';

import { answeredCount } from '../../../db/repositories/answerMarks.ts';
import { shownRecords } from '../../../db/repositories/shown.ts';
import { auditor } from '../../../test-utils/auditor.ts';
import { answerItem, markRestNotApplicable } from '../../fieldwork/answers.ts';
import { saveComment } from '../comments.ts';
import { checklistFeed } from '../feed.ts';

const auditId = 'hangar';

test('the feed and the counts agree with the stored answers, whatever is tapped and synced', async () => {
  const step = fc.record({
    who: fc.constantFrom(0, 1),
    item: fc.integer({ min: 1, max: 4 }),
    act: fc.constantFrom('compliant', 'non_compliant', null, 'sync', 'rest'),
  });
  const property = fc.asyncProperty(
    fc.array(step, { minLength: 8, maxLength: 20 }),
    async (steps) => {
      const standIn = await seededStandIn();
      const [me, member] = [await auditor(standIn, 'lead'), await auditor(standIn, 'member')];
      const feed = checklistFeed(me, auditId);
      const stop = feed.start();
      feed.want([0, 1, 2, 3]);
      for (const { who, item, act } of steps) {
        const user = who ? member : me;
        if (act === 'sync') await user.engine.sync();
        else if (act === 'rest') {
          await markRestNotApplicable(user, { auditId, sectionId: 'people', reason: 'Away' });
        } else await answerItem(user, { auditId, itemId: `item-${item}`, change: { result: act } });

        await feed.caughtUp();
        const answers = await me.store.read((db) => shownRecords(db, 'answer', auditId));
        const answered = answers.filter(({ record }) => record.result).length;
        expect(feed.tally()?.answered()).toBe(answered);
        expect(await me.store.read((db) => answeredCount(db, auditId))).toBe(answered);
        for (const { record } of answers) {
          expect(feed.view(Number(record.itemId.at(-1)) - 1)?.answer).toEqual(record);
        }
      }
      stop();
      await standIn.close();
    },
  );
  await fc.assert(property, { seed: 5, numRuns: 12 });
});

test('keystrokes that outrun the disk share one write, and the last text is the one stored', async () => {
  const me = await auditor(await seededStandIn(), 'lead');
  let commits = 0;
  me.phone.beforeSql = (sql) => void (commits += Number(sql === 'COMMIT'));
  const type = (text: string) => saveComment(me, { auditId, itemId: 'item-1', text, seenRev: 0 });
  expect(await Promise.all(['L', 'La', 'Label'].map(type))).toEqual([null, null, null]);
  expect(commits).toBe(1);
  await type('Labels');
  const [answer] = await me.store.read((db) => shownRecords(db, 'answer', auditId));
  expect(answer?.record.comment).toBe('Labels');
});

test('the rest of a long section takes a few statements, keeps comments and reaches the server', async () => {
  const standIn = await seededStandIn({ itemCount: 600 });
  const me = await auditor(standIn, 'lead');
  await answerItem(me, { auditId, itemId: 'item-2', change: { comment: 'Asked twice' } });
  let statements = 0;
  me.phone.beforeSql = () => void (statements += 1);
  expect(await markRestNotApplicable(me, { auditId, sectionId: 'tools', reason: 'Away' })).toBe(
    300,
  );
  expect(statements).toBeLessThan(30);

  expect(await me.engine.sync()).toBeNull();
  const answers = await standIn.records('answer', auditId);
  expect(answers.filter(({ result }) => result === 'na')).toHaveLength(300);
  expect(answers.find(({ itemId }) => itemId === 'item-2')?.comment).toBe('Asked twice\nAway');
});
