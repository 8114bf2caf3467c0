import type { Answer } from '@audit/contracts';
import { anAnswer } from '@audit/contracts/fixtures';
import * as fc from 'fast-check';

import { answerFromPayload, differingVersions, editTime, mergeAnswer } from '../index.ts';

type Edit = { writer: string; comment: string; minute: number; baseRev: number };

const SEEDED = { seed: 16, numRuns: 300 };
const at = (minute: number) => new Date(Date.UTC(2027, 0, 5, 12, minute)).toISOString();

function merged(...edits: Edit[]): Answer {
  let current: { record: Answer; writer: string } | null = null;
  for (const { writer, comment, minute, baseRev } of edits) {
    const record = anAnswer({ comment, authorId: writer, updatedAt: at(minute) });
    current = { record: mergeAnswer(current, { record, writer, baseRev }), writer };
  }
  return current!.record;
}

const edit = (writer: string, comment: string, minute: number, baseRev = 0): Edit => ({
  writer,
  comment,
  minute,
  baseRev,
});
const comments = (versions: readonly { comment: string }[] = []) =>
  versions.map(({ comment }) => comment);

/** Each has its own comment, few distinct times, and a baseRev that its device could have seen. */
const edits = fc
  .array(fc.tuple(fc.constantFrom('a', 'b', 'c'), fc.nat(4), fc.nat()), {
    minLength: 1,
    maxLength: 15,
  })
  .map((rows) =>
    rows.map(([writer, minute, seen], index) =>
      edit(writer, `${index}`, minute, seen % (index + 1)),
    ),
  );

test('answers made without sight of each other differ until someone answers again', () => {
  const unseen = [edit('a', 'later', 2), edit('b', 'earlier', 1)];
  expect(merged(...unseen).comment).toBe('later');
  expect(comments(differingVersions(merged(...unseen)))).toEqual(['earlier']);

  const settled = merged(...unseen, edit('b', 'agreed', 3, 2));
  expect(settled).toMatchObject({ comment: 'agreed', rev: 3 });
  expect(differingVersions(settled)).toEqual([]);
  expect(comments(settled.history)).toEqual(['later', 'earlier']);
});

test('the same answer from two devices is no difference', () => {
  expect(differingVersions(merged(edit('a', 'same', 1), edit('b', 'same', 2)))).toEqual([]);
});

test('answering again without having pulled leaves the colleague’s answer in view', () => {
  const answer = merged(edit('a', 'one', 1), edit('b', 'theirs', 2), edit('a', 'two', 3, 1));
  expect([answer.comment, ...comments(differingVersions(answer))]).toEqual(['two', 'theirs']);
});

test('a record carries its twenty latest earlier versions', () => {
  const { history } = merged(...Array.from({ length: 30 }, (_, n) => edit('a', `${n}`, n)));
  expect(comments(history)).toEqual(Array.from({ length: 20 }, (_, n) => `${28 - n}`));
});

test('every version ends up standing or in the history, once', () => {
  fc.assert(
    fc.property(edits, (all) => {
      const answer = merged(...all);
      const kept = comments([...(answer.concurrent ?? [answer]), ...(answer.history ?? [])]);
      expect(kept.sort()).toEqual(comments(all).sort());
      expect(answer.rev).toBe(all.length);
    }),
    SEEDED,
  );
});

test('a version leaves view only for its own device, or for one that had seen it', () => {
  fc.assert(
    fc.property(edits, (all) => {
      for (const { rev, writer } of merged(...all).history ?? []) {
        expect(all.slice(rev).some((one) => one.writer === writer || one.baseRev >= rev)).toBe(
          true,
        );
      }
    }),
    SEEDED,
  );
});

test('one device’s last change stands, whatever its clock did', () => {
  fc.assert(
    fc.property(edits, (all) => {
      const answer = merged(...all.map((one) => ({ ...one, writer: 'a' })));
      expect(answer.comment).toBe(all.at(-1)!.comment);
      expect(answer.concurrent).toBeUndefined();
    }),
    SEEDED,
  );
});

test('of devices that saw nothing, the latest wins in any order of arrival, ties by device', () => {
  const arrivals = fc.uniqueArray(fc.tuple(fc.constantFrom(...'abcde'), fc.nat(2)), {
    minLength: 1,
    selector: ([writer]) => writer,
  });
  fc.assert(
    fc.property(arrivals, (rows) => {
      const all = rows.map(([writer, minute]) => edit(writer, `${minute}${writer}`, minute));
      expect(merged(...all).comment).toBe(comments(all).sort().at(-1));
    }),
    SEEDED,
  );
});

test('a payload gets its id, its author and a time that is not in the future', () => {
  const payload = { auditId: 'x', itemId: 'y', result: null, updatedAt: at(9) };
  expect(answerFromPayload(payload, 'member', at(5))).toMatchObject({
    id: 'x:y',
    authorId: 'member',
    updatedAt: at(5),
    comment: '',
  });
});

test('an edit is later than the version that it replaces, even on a slow clock', () => {
  expect(editTime(Date.parse(at(1)), { updatedAt: at(5) })).toBe('2027-01-05T12:05:00.001Z');
  expect(editTime(Date.parse(at(9)), { updatedAt: at(5) })).toBe(at(9));
});
