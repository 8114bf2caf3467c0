import type { LibraryScope } from '../../application/library/holdings.ts';
import { useOrganisation } from '../../hooks/services.ts';

export function useScope(auditId: string | undefined): LibraryScope {
  const { id: orgId } = useOrganisation();
  return auditId === undefined ? { orgId } : { auditId };
}
