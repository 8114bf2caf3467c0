import { isOnTeam } from '@audit/domain';

import { serverCopies } from '../../db/repositories/records.ts';
import { auditAccess } from '../fieldwork/access.ts';
import { namesIn } from '../people.ts';
import type { Reader } from '../workspace.ts';

export type Person = Readonly<{ userId: string; name: string; onTeam: boolean }>;

export type Team = Readonly<{
  /** The lead first. */
  members: readonly Person[];
  /** Whom the lead can put on the team or take off it; null when the user may not change it. */
  candidates: readonly Person[] | null;
}>;

export async function teamOf(db: Reader, auditId: string): Promise<Team> {
  const { audit, refusal } = await auditAccess(db, auditId);
  const nameOf = await namesIn(db, audit.orgId);
  const people = (userIds: readonly string[]): Person[] =>
    userIds
      .map((userId) => ({ userId, name: nameOf(userId), onTeam: isOnTeam(audit, userId) }))
      .sort((a, b) => a.name.localeCompare(b.name));
  const others = (await serverCopies(db, 'colleague', audit.orgId))
    .filter(({ active, userId }) => active || isOnTeam(audit, userId))
    .map(({ userId }) => userId)
    .filter((userId) => userId !== audit.leadUserId);
  return {
    members: [...people([audit.leadUserId]), ...people(audit.teamUserIds)],
    candidates: refusal('share') ? null : people(others),
  };
}
