import type { Audit } from '@audit/contracts';
import { findingAsText, type WordedFinding } from '@audit/domain';

import { useToast } from '../../components/Toast.tsx';
import { useWorkspace } from '../../hooks/services.ts';

export function useShareFinding(audit: Audit): (worded: WordedFinding) => Promise<void> {
  const { sharing } = useWorkspace().device;
  const toast = useToast();
  return async (worded) => {
    const outcome = await sharing.text(findingAsText(worded, audit));
    if (outcome === 'copied') toast({ message: `Finding ${worded.finding.number} copied` });
  };
}
