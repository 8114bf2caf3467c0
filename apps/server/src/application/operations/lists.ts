import type { Audit, Checklist, Organisation, Permission, User } from '@audit/contracts';
import { itemsOf } from '@audit/domain';

import { allAccounts, newestChecklists } from '../../db/repositories/listings.ts';
import { organisationRows, withoutClock } from '../../db/repositories/organisations.ts';
import { recordsWhere } from '../../db/repositories/records.ts';
import type { Server } from '../server.ts';
import { requireOrganisation } from '../setup/people.ts';

type ListedUser = Pick<User, 'id' | 'email' | 'displayName'> & {
  demo: boolean;
  permissions: Permission[];
};
type ListedAudit = Audit & { leadEmail: string; teamEmails: string[] };
type ListedChecklist = Omit<Checklist, 'sections'> & {
  orgId: string | null;
  sections: number;
  items: number;
};

export async function listOrganisations({ db }: Server): Promise<Organisation[]> {
  return (await organisationRows(db)).map(withoutClock);
}

export async function listUsers({ db }: Server): Promise<ListedUser[]> {
  const held = Map.groupBy(await recordsWhere(db, 'permission'), ({ userId }) => userId);
  return (await allAccounts(db)).map((account) => ({
    ...account,
    demo: account.demo === 1,
    permissions: held.get(account.id) ?? [],
  }));
}

/** In the order of their planned days. */
export async function listAudits({ db }: Server, orgId?: string): Promise<ListedAudit[]> {
  if (orgId !== undefined) await requireOrganisation(db, orgId);
  const audits = await recordsWhere(db, 'audit', orgId === undefined ? {} : { orgIds: [orgId] });
  const emails = new Map((await allAccounts(db)).map(({ id, email }) => [id, email]));
  const emailOf = (userId: string): string => emails.get(userId) ?? userId;
  return audits
    .sort((a, b) => a.plannedDate.localeCompare(b.plannedDate))
    .map((audit) => ({
      ...audit,
      leadEmail: emailOf(audit.leadUserId),
      teamEmails: audit.teamUserIds.map(emailOf),
    }));
}

export async function listChecklists({ db }: Server): Promise<ListedChecklist[]> {
  return (await newestChecklists(db)).map(({ checklist, orgId }) => ({
    ...checklist,
    orgId,
    sections: checklist.sections.length,
    items: itemsOf(checklist).length,
  }));
}
