import type { ChecklistItem } from '@audit/contracts';

import { checklistItemsBy } from '../../db/repositories/checklist.ts';
import { getSetting, putSettings, type Settings } from '../../db/repositories/settings.ts';
import { shownAudit } from '../../db/repositories/shown.ts';
import type { Reader, Workspace } from '../workspace.ts';

type Place = NonNullable<Settings['stoppedAt']>;

export function rememberPlace({ store }: Workspace, place: Place): Promise<void> {
  return store.write((db) => putSettings(db, { stoppedAt: place }));
}

export type StoppingPlace = Place & Readonly<{ auditTitle: string; item: ChecklistItem }>;

/** Null unless there is still work to go back to, in this organisation and on this device. */
export async function stoppingPlace(db: Reader, orgId: string): Promise<StoppingPlace | null> {
  const place = await getSetting(db, 'stoppedAt');
  if (!place) return null;
  const audit = await shownAudit(db, place.auditId);
  if (audit?.orgId !== orgId || audit.state === 'closed' || audit.state === 'submitted')
    return null;
  const [item] = await checklistItemsBy(db, place.auditId, 'position', [place.position]);
  return item ? { ...place, auditTitle: audit.title, item } : null;
}
