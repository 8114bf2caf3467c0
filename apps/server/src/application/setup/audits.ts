import { checked, Day, Refusal, type Audit } from '@audit/contracts';
import { auditAfterCommand } from '@audit/domain';

import { logAct } from '../../db/repositories/changeLog.ts';
import { findChecklist } from '../../db/repositories/content.ts';
import { recordById } from '../../db/repositories/records.ts';
import type { Db } from '../../db/tables.ts';
import { permissionIn } from '../access.ts';
import { storeAudit } from '../auditRecords.ts';
import { change, type Server } from '../server.ts';
import { contentOf } from './auditContent.ts';
import { refuseOddId, requireAccount, requireOrganisation } from './people.ts';

export type NewAudit = Pick<
  Audit,
  'id' | 'orgId' | 'checklistId' | 'title' | 'site' | 'plannedDate'
> &
  Readonly<{ leadEmail: string; teamEmails?: readonly string[]; scope?: string }>;

async function memberId(db: Db, email: string, orgId: string): Promise<string> {
  const { id } = await requireAccount(db, email);
  if (await permissionIn(db, orgId, id)) return id;
  throw new Refusal(
    'invalid',
    `"${email}" has no access to "${orgId}". Give it with "user grant".`,
  );
}

export async function requireAudit(db: Db, id: string): Promise<Audit> {
  const audit = await recordById(db, 'audit', id);
  if (audit) return audit;
  throw new Refusal('not_found', `There is no audit "${id}".`);
}

export function addAudit(server: Server, fields: NewAudit): Promise<Audit> {
  const { id, orgId, checklistId, leadEmail, teamEmails = [], scope = '' } = fields;
  return change(server, 'all', async (write) => {
    const { db } = write;
    refuseOddId('The audit', id);
    const plannedDate = checked(Day, fields.plannedDate, 'The date (YYYY-MM-DD)', 'invalid');
    const [title, site] = [fields.title.trim(), fields.site.trim()];
    if (!title || !site) throw new Refusal('invalid', 'The audit needs a title and a site.');
    await requireOrganisation(db, orgId);
    if (await recordById(db, 'audit', id))
      throw new Refusal('invalid', `The audit "${id}" exists already.`);
    const stored = await findChecklist(db, checklistId);
    if (!stored || (stored.orgId ?? orgId) !== orgId) {
      throw new Refusal('not_found', `There is no checklist "${checklistId}" for "${orgId}".`);
    }
    const leadUserId = await memberId(db, leadEmail, orgId);
    const team = new Set<string>();
    for (const email of teamEmails) team.add(await memberId(db, email, orgId));
    team.delete(leadUserId);
    await logAct(write, { orgId, auditId: id, entity: 'audit', entityId: id, op: 'add' });
    return storeAudit(write, {
      id,
      orgId,
      title,
      scope,
      site,
      plannedDate,
      ...(await contentOf(db, stored)),
      downloaded: false,
      drift: null,
      leadUserId,
      teamUserIds: [...team],
      state: 'assigned',
      closedAt: null,
      representative: '',
      submittedAt: null,
      updatedAt: write.now,
      rev: 0,
    });
  });
}

export async function changeTeam(
  server: Server,
  auditId: string,
  action: 'share' | 'unshare',
  email: string,
): Promise<Audit> {
  const { orgId } = await requireAudit(server.db, auditId);
  return change(server, [orgId], async (write) => {
    const { db } = write;
    const audit = await requireAudit(db, auditId);
    if (audit.state === 'submitted') throw new Refusal('audit_submitted');
    const userId =
      action === 'share' ? await memberId(db, email, orgId) : (await requireAccount(db, email)).id;
    if (action === 'unshare' && userId === audit.leadUserId) {
      throw new Refusal('invalid', 'The lead auditor cannot be taken off the audit.');
    }
    const changed = auditAfterCommand(audit, { action, userId }, write.now);
    if (changed === audit) return audit;
    await logAct(write, {
      orgId,
      auditId,
      entity: 'audit',
      entityId: auditId,
      op: action,
      detail: { userId },
    });
    return storeAudit(write, changed);
  });
}
