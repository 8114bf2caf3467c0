import { checked, membershipId, Organisation, Refusal, type User } from '@audit/contracts';
import type { Grants } from '@audit/domain';

import {
  findAccount,
  insertAccount,
  updateAccount,
  type AccountRow,
} from '../../db/repositories/accounts.ts';
import { logAct } from '../../db/repositories/changeLog.ts';
import { restampMemberships } from '../../db/repositories/members.ts';
import { insertOrganisation, organisationRows } from '../../db/repositories/organisations.ts';
import { deleteRecords, putRecords } from '../../db/repositories/records.ts';
import { deleteSessions } from '../../db/repositories/sessions.ts';
import type { Db } from '../../db/tables.ts';
import { permissionIn } from '../access.ts';
import { hashPassword, normalEmail } from '../auth/passwords.ts';
import { digest } from '../digest.ts';
import { change, type Server, type Write } from '../server.ts';

/** Such an id is safe in a path, and in the comma-separated lists of a query. */
export function refuseOddId(what: string, id: string): void {
  if (/^[A-Za-z0-9][\w.-]{0,63}$/.test(id)) return;
  throw new Refusal(
    'invalid',
    `${what} id "${id}" may hold up to 64 letters, digits, ".", "-" and "_".`,
  );
}

export async function requireOrganisation(db: Db, orgId: string): Promise<void> {
  if ((await organisationRows(db, [orgId])).length > 0) return;
  throw new Refusal('not_found', `There is no organisation "${orgId}". Add it with "org add".`);
}

export async function requireAccount(db: Db, email: string): Promise<AccountRow> {
  const account = await findAccount(db, 'email', normalEmail(email));
  if (account) return account;
  throw new Refusal('not_found', `There is no user "${email}". Add them with "user add".`);
}

export function addOrganisation(
  server: Server,
  fields: Readonly<{ id: string; name: string; type: string }>,
): Promise<Organisation> {
  return change(server, 'all', async (write) => {
    refuseOddId('The organisation', fields.id);
    const { id, name, type } = checked(Organisation, fields, 'organisation', 'invalid');
    if (!name.trim()) throw new Refusal('invalid', 'The organisation needs a name.');
    if ((await organisationRows(write.db, [id])).length > 0) {
      throw new Refusal('invalid', `The organisation "${id}" exists already.`);
    }
    const organisation = { id, name: name.trim(), type };
    await insertOrganisation(write, organisation);
    await logAct(write, { orgId: id, entity: 'organisation', entityId: id, op: 'add' });
    return organisation;
  });
}

export type NewUser = Readonly<{
  email: string;
  name: string;
  password: string;
  demo?: boolean;
  id?: string;
}>;

export async function addUser(
  server: Server,
  user: NewUser,
): Promise<Pick<User, 'id' | 'email' | 'displayName'>> {
  const [email, displayName] = [normalEmail(user.email), user.name.trim()];
  // Derived, so that a user who is added again after a restore is still their device's user.
  const { id = digest('user', email).slice(0, 32) } = user;
  if (!/^[^\s@,]+@[^\s@,]+$/.test(email))
    throw new Refusal('invalid', `"${user.email}" is no e-mail address.`);
  if (!displayName) throw new Refusal('invalid', 'The user needs a name.');
  const password_hash = await hashPassword(server, user.password);
  return change(server, [], async (write) => {
    if (await findAccount(write.db, 'email', email)) {
      throw new Refusal('invalid', `The user "${email}" exists already.`);
    }
    const demo = user.demo ? 1 : 0;
    await insertAccount(write.db, {
      id,
      email,
      display_name: displayName,
      password_hash,
      demo,
      last_synced_at: null,
    });
    await logAct(write, { entity: 'user', entityId: id, op: 'add' });
    return { id, email, displayName };
  });
}

/** Also ends the user's sessions. */
export async function setPassword(server: Server, email: string, password: string): Promise<void> {
  const password_hash = await hashPassword(server, password);
  await change(server, [], async (write) => {
    const { id } = await requireAccount(write.db, email);
    await updateAccount(write.db, id, { password_hash });
    await deleteSessions(write.db, 'user_id', id);
    await logAct(write, { entity: 'user', entityId: id, op: 'password' });
  });
}

async function storeColleague(
  write: Write,
  orgId: string,
  account: AccountRow,
  active: boolean,
): Promise<void> {
  const { id: userId, display_name: displayName } = account;
  const colleague = { id: membershipId(orgId, userId), userId, orgId, displayName, active, rev: 0 };
  await putRecords(write, 'colleague', [colleague], () => ({
    orgId,
    auditId: null,
    readerId: null,
  }));
}

/** Replaces whatever the user could do in the organisation. */
export function grantAccess(
  server: Server,
  email: string,
  orgId: string,
  grants: Grants,
): Promise<void> {
  return change(server, [orgId], async (write) => {
    await requireOrganisation(write.db, orgId);
    const account = await requireAccount(write.db, email);
    const userId = account.id;
    if (!(await permissionIn(write.db, orgId, userId)))
      await restampMemberships(write, orgId, userId);
    const id = membershipId(orgId, userId);
    const audience = { orgId, auditId: null, readerId: userId };
    await putRecords(
      write,
      'permission',
      [{ id, userId, orgId, ...grants, rev: 0 }],
      () => audience,
    );
    await storeColleague(write, orgId, account, true);
    await logAct(write, { orgId, entity: 'permission', entityId: id, op: 'grant', detail: grants });
  });
}

export function revokeAccess(server: Server, email: string, orgId: string): Promise<void> {
  return change(server, [orgId], async (write) => {
    await requireOrganisation(write.db, orgId);
    const account = await requireAccount(write.db, email);
    const permission = await permissionIn(write.db, orgId, account.id);
    if (!permission) return;
    await deleteRecords(write, 'permission', [permission.id]);
    await storeColleague(write, orgId, account, false);
    await logAct(write, { orgId, entity: 'permission', entityId: permission.id, op: 'revoke' });
  });
}
