import type { Audit, AuditCommand } from '@audit/contracts';

// Each of these returns the audit it was given when nothing changes, so a repeat writes nothing.

export function auditAfterAnswer(audit: Audit): Audit {
  return audit.state === 'assigned' ? { ...audit, state: 'in_progress' } : audit;
}

export function auditAfterCommand(audit: Audit, command: AuditCommand, now: string): Audit {
  if (audit.state === 'submitted') return audit;
  const { action, userId, representative = '', at = now } = command;
  if (action === 'close') {
    if (audit.state === 'closed') return audit;
    const closedAt = new Date(Math.min(Date.parse(at), Date.parse(now))).toISOString();
    return { ...audit, state: 'closed', closedAt, representative: representative.trim() };
  }
  if (action === 'reopen') {
    return audit.state === 'closed' ? { ...audit, state: 'in_progress', closedAt: null } : audit;
  }
  if (userId === undefined || userId === audit.leadUserId) return audit;
  const others = audit.teamUserIds.filter((id) => id !== userId);
  const teamUserIds = action === 'share' ? [...others, userId] : others;
  return teamUserIds.length === audit.teamUserIds.length ? audit : { ...audit, teamUserIds };
}
