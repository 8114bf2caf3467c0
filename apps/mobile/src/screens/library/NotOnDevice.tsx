import type { ReactElement } from 'react';

import { EmptyState } from '../../components/States.tsx';

export function NotOnDevice(): ReactElement {
  return (
    <EmptyState
      icon="cloud-download-outline"
      title="Download needed"
      message="This text is not on this device. It comes with any audit whose checklist cites it: open that audit and choose Download for offline."
    />
  );
}
