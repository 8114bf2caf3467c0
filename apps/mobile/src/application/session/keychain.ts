import type { Tokens } from '../../sync/link.ts';
import type { Device, Secrets } from '../device.ts';

/** Who last signed in here. The tokens are null once their session has ended. */
export type Account = Readonly<{
  serverUrl: string;
  userId: string;
  email: string;
  displayName: string;
  tokens: Tokens | null;
}>;

export async function lastAccount(secrets: Secrets): Promise<Account | null> {
  return JSON.parse((await secrets.get('account')) ?? 'null');
}

/** One value, so that a kill never pairs one user's tokens with another's name. */
export function keepAccount(secrets: Secrets, account: Account): Promise<void> {
  return secrets.set('account', JSON.stringify(account));
}

/** Secrets are never backed up, so a restored copy of the app gets a new one. */
export async function installId({ secrets, newId }: Device): Promise<string> {
  const kept = await secrets.get('install-id');
  if (kept) return kept;
  const id = newId();
  await secrets.set('install-id', id);
  return id;
}
