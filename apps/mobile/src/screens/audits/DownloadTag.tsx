import type { ReactNode } from 'react';

import { Tag } from '../../components/Tag.tsx';
import { useOnline } from '../../hooks/services.ts';

export function DownloadTag({ onDevice }: Readonly<{ onDevice: boolean }>): ReactNode {
  const online = useOnline();
  if (onDevice) return <Tag plain label="Ready offline" icon="cellphone-check" tone="neutral" />;
  return !online && <Tag label="Download needed" icon="cloud-download-outline" tone="warning" />;
}
