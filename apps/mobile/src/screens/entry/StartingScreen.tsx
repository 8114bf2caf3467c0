import type { ReactElement } from 'react';

import { messageOf } from '../../application/messages.ts';
import { Page } from '../../components/Page.tsx';
import { ErrorState, LoadingState } from '../../components/States.tsx';

type Props = Readonly<{ error?: unknown; onRetry(): unknown }>;

export function StartingScreen({ error, onRetry }: Props): ReactElement {
  return (
    <Page title="Audit Inspection">
      {error ? (
        <ErrorState message={messageOf(error)} onRetry={onRetry} />
      ) : (
        <LoadingState label="Starting" />
      )}
    </Page>
  );
}
