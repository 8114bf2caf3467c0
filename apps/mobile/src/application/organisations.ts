import type { Organisation } from '@audit/contracts';

import { getSetting, putSettings } from '../db/repositories/settings.ts';
import type { Reader, Workspace } from './workspace.ts';

export type OrganisationChoice = Readonly<{
  organisations: readonly Organisation[];
  /** Null until the user picks one of several, and again if they lose access to it. */
  chosen: Organisation | null;
}>;

export async function organisationChoice(db: Reader): Promise<OrganisationChoice> {
  const organisations = await getSetting(db, 'organisations');
  const chosenId = await getSetting(db, 'chosenOrgId');
  const chosen = organisations.find(({ id }) => id === chosenId || organisations.length === 1);
  return { organisations, chosen: chosen ?? null };
}

export function chooseOrganisation({ store }: Workspace, orgId: string): Promise<void> {
  return store.write((db) => putSettings(db, { chosenOrgId: orgId }));
}
