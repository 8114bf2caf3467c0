import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { downloadAudit, isStorageLow } from '../../../application/sync/download.ts';
import { ConfirmSheet } from '../../../components/Sheet.tsx';
import { useWorkspace } from '../../../hooks/services.ts';

type Afterwards = () => unknown;

export type Download = Readonly<{
  /** Null while nothing is being fetched. */
  receivedBytes: number | null;
  /** Warns first if storage is low. `afterwards` runs only if the auditor is still on the screen. */
  start(afterwards?: Afterwards): Promise<void>;
  sheet: ReactNode;
}>;

export function useDownload(auditId: string): Download {
  const workspace = useWorkspace();
  const navigation = useNavigation();
  const [receivedBytes, setReceivedBytes] = useState<number | null>(null);
  const [warned, setWarned] = useState<Readonly<{ afterwards?: Afterwards }> | null>(null);

  async function fetchPackage(afterwards?: Afterwards): Promise<void> {
    setReceivedBytes(0);
    try {
      await downloadAudit(workspace, auditId, setReceivedBytes);
    } finally {
      setReceivedBytes(null);
    }
    if (navigation.isFocused()) await afterwards?.();
  }

  async function start(afterwards?: Afterwards): Promise<void> {
    if (await isStorageLow(workspace)) setWarned({ afterwards });
    else await fetchPackage(afterwards);
  }

  const sheet = (
    <ConfirmSheet
      visible={warned !== null}
      title="Storage is low"
      message="This device has under 200 MB free. The audit may fit, but its photos could fill the rest. You can free space in Settings by clearing audits that are synced."
      confirmLabel="Download anyway"
      onConfirm={() => fetchPackage(warned?.afterwards)}
      onClose={() => setWarned(null)}
    />
  );
  return { receivedBytes, start, sheet };
}
