import { anAudit } from '@audit/contracts/fixtures';

import { actionRefusal, permissionRefusal, type AuditAction, type Grants } from '../index.ts';

const ACTIONS = 'answer inspect raise review close reopen share unshare submit'.split(
  ' ',
) as AuditAction[];
const ALL: Grants = { canAnswer: true, canRaiseFindings: true, canClose: true, canSubmit: true };

const refusedFor = (userId: string, grants: Grants | null) =>
  ACTIONS.filter((action) => permissionRefusal(action, anAudit(), { userId, grants }));

test.each([
  ['canAnswer', ['answer', 'inspect']],
  ['canRaiseFindings', ['raise', 'review']],
  ['canClose', ['close', 'reopen']],
  ['canSubmit', ['submit']],
])('a lead without %s may do everything but %j', (grant, refused) => {
  expect(refusedFor('lead', { ...ALL, [grant]: false })).toEqual(refused);
});

test('only the lead reviews and changes the team, whatever a teammate is granted', () => {
  expect(refusedFor('lead', ALL)).toEqual([]);
  expect(refusedFor('member', ALL)).toEqual(['review', 'share', 'unshare']);
});

test('someone off the team, or a lead whose access was revoked, may do nothing', () => {
  expect(refusedFor('colleague', ALL)).toEqual(ACTIONS);
  expect(refusedFor('lead', null)).toEqual(ACTIONS);
});

test.each([
  ['assigned', ['submit'], 'not_closed'],
  ['in_progress', ['submit'], 'not_closed'],
  ['closed', ['answer', 'inspect', 'raise', 'review'], 'audit_closed'],
  ['submitted', ACTIONS, 'audit_submitted'],
] as const)('an audit that is %s refuses %j', (state, actions, code) => {
  const refusals = ACTIONS.flatMap((action) => {
    const refusal = actionRefusal(action, anAudit({ state }), { userId: 'lead', grants: ALL });
    return refusal ? [[action, refusal.code]] : [];
  });
  expect(refusals).toEqual(actions.map((action) => [action, code]));
});
