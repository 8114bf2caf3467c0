import { AUDIT_STATES } from '@audit/contracts';
import { anAudit } from '@audit/contracts/fixtures';

import {
  auditAfterAnswer,
  auditAfterCommand,
  percentAnswered,
  retryDelayMs,
  syncStateOf,
  type Outgoing,
} from '../index.ts';

const NOW = '2027-01-05T12:00:00.000Z';
const audits = AUDIT_STATES.map((state) => anAudit({ state }));

test('an answer starts an assigned audit and moves no other', () => {
  expect(audits.map((audit) => auditAfterAnswer(audit).state)).toEqual([
    'in_progress',
    'in_progress',
    'closed',
    'submitted',
  ]);
});

test.each([
  ['close', ['closed', 'closed', 'closed', 'submitted']],
  ['reopen', ['assigned', 'in_progress', 'in_progress', 'submitted']],
] as const)('%s leads to %j', (action, states) => {
  expect(audits.map((audit) => auditAfterCommand(audit, { action }, NOW).state)).toEqual(states);
});

test.each(['close', 'reopen', 'share', 'unshare'] as const)(
  'a repeated %s changes nothing',
  (action) => {
    for (const audit of audits) {
      for (const userId of ['lead', 'member', 'colleague']) {
        const once = auditAfterCommand(audit, { action, userId }, NOW);
        expect(auditAfterCommand(once, { action, userId }, '2027-02-01T00:00:00.000Z')).toBe(once);
      }
    }
  },
);

test('a close keeps the time at which it was made offline, but none in the future', () => {
  const closedAt = (at: string) =>
    auditAfterCommand(anAudit(), { action: 'close', at }, NOW).closedAt;
  expect(closedAt('2027-01-02T10:00:00+02:00')).toBe('2027-01-02T08:00:00.000Z');
  expect(closedAt('2099-01-01T00:00:00Z')).toBe(NOW);
});

test('sharing changes the team, of which the lead is never a part', () => {
  const teamAfter = (action: 'share' | 'unshare', userId: string) =>
    auditAfterCommand(anAudit(), { action, userId }, NOW).teamUserIds;
  expect(teamAfter('share', 'colleague')).toEqual(['member', 'colleague']);
  expect(teamAfter('share', 'lead')).toEqual(['member']);
  expect(teamAfter('unshare', 'member')).toEqual([]);
});

test('progress reads 100 only when every item is answered', () => {
  expect(percentAnswered({ answered: 999, total: 1000 })).toBe(99);
  expect(percentAnswered({ answered: 24, total: 24 })).toBe(100);
  expect(percentAnswered({ answered: 0, total: 0 })).toBe(0);
});

test('retries come after 30 seconds, 2 minutes, and then every 10 minutes', () => {
  expect([1, 2, 3, 9].map((failures) => retryDelayMs(failures) / 1000)).toEqual([
    30, 120, 600, 600,
  ]);
});

test.each<[Outgoing['status'][], number, string]>([
  [['uploaded', 'loose'], 0, 'synced'],
  [['uploaded', 'queued'], 4, 'pending'],
  [['queued'], 5, 'error'],
  [['queued', 'missing'], 0, 'error'],
  [['refused'], 0, 'error'],
  [['refused', 'conflict'], 0, 'conflict'],
])('work that is %j after %i attempts shows as %s', (statuses, attempts, state) => {
  expect(syncStateOf(statuses.map((status) => ({ status, attempts })))).toBe(state);
});
