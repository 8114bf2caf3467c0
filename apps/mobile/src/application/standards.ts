import type { Standard } from '@audit/contracts';
import { withBuiltInStandards } from '@audit/domain';

import { serverCopies } from '../db/repositories/records.ts';
import type { Reader } from './workspace.ts';

/** The built-in standards as the quality manager has set them, and the organisation's manuals. */
export async function standardsOf(db: Reader, orgId: string): Promise<readonly Standard[]> {
  const stored = await serverCopies(db, 'standard');
  return withBuiltInStandards(stored.filter((standard) => [null, orgId].includes(standard.orgId)));
}
