import { Refusal, type Audit, type Permission } from '@audit/contracts';

export type AuditAction =
  'answer' | 'inspect' | 'raise' | 'review' | 'close' | 'reopen' | 'share' | 'unshare' | 'submit';

export type Grants = Pick<Permission, 'canAnswer' | 'canRaiseFindings' | 'canClose' | 'canSubmit'>;
type Team = Pick<Audit, 'leadUserId' | 'teamUserIds'>;

/** A user in the audit's organisation; `grants` is null once their access is revoked. */
export type Actor = Readonly<{ userId: string; grants: Grants | null }>;

const NEEDS: Record<AuditAction, { grant?: keyof Grants; leadOnly?: true; doing: string }> = {
  answer: { grant: 'canAnswer', doing: 'answer checklist items' },
  inspect: { grant: 'canAnswer', doing: 'record inspections' },
  raise: { grant: 'canRaiseFindings', doing: 'raise or edit findings' },
  review: { grant: 'canRaiseFindings', leadOnly: true, doing: 'review findings' },
  close: { grant: 'canClose', doing: 'close audits' },
  reopen: { grant: 'canClose', doing: 'reopen audits' },
  share: { leadOnly: true, doing: 'share this audit' },
  unshare: { leadOnly: true, doing: 'change the team' },
  submit: { grant: 'canSubmit', doing: 'submit audits' },
};

export function isOnTeam(audit: Team, userId: string): boolean {
  return audit.leadUserId === userId || audit.teamUserIds.includes(userId);
}

/** Why the actor may not do this whatever the audit's state, or null if they may. */
export function permissionRefusal(action: AuditAction, audit: Team, actor: Actor): Refusal | null {
  if (!actor.grants || !isOnTeam(audit, actor.userId)) return new Refusal('no_access');
  const { grant, leadOnly, doing } = NEEDS[action];
  if (leadOnly && audit.leadUserId !== actor.userId) {
    return new Refusal('not_permitted', `Only the lead auditor can ${doing}.`);
  }
  if (grant && !actor.grants[grant]) {
    return new Refusal(
      'not_permitted',
      `You do not have permission to ${doing}. Ask your quality manager.`,
    );
  }
  return null;
}

const FIELDWORK: readonly AuditAction[] = ['answer', 'inspect', 'raise', 'review'];

/**
 * Why a device may not start this now, or null if it may. The server is kinder to a closed audit:
 * it accepts what a teammate did before hearing of the close.
 */
export function actionRefusal(
  action: AuditAction,
  audit: Team & Pick<Audit, 'state'>,
  actor: Actor,
): Refusal | null {
  if (audit.state === 'submitted') return new Refusal('audit_submitted');
  const refusal = permissionRefusal(action, audit, actor);
  if (refusal) return refusal;
  if (audit.state === 'closed' && FIELDWORK.includes(action)) return new Refusal('audit_closed');
  if (audit.state !== 'closed' && action === 'submit') return new Refusal('not_closed');
  return null;
}
