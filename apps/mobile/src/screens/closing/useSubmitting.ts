import { matches, MissingPhotos, Refusal } from '@audit/contracts';
import { useCallback, useEffect, useState } from 'react';

import { submitAudit, syncForSubmit } from '../../application/sync/submit.ts';
import { useWorkspace } from '../../hooks/services.ts';

export type SubmitStep =
  | Readonly<{ name: 'syncing' | 'sending' }>
  | Readonly<{ name: 'unsynced'; error: unknown }>
  /** With the error, if there was one, that ended the last try. */
  | Readonly<{ name: 'confirm'; error?: unknown; missingPhotoIds?: readonly string[] }>;

export type Submitting = Readonly<{
  step: SubmitStep;
  syncAgain(): Promise<void>;
  send(seen: string | undefined): Promise<void>;
}>;

/** Syncs first, so that what the user confirms is what the server has. */
export function useSubmitting(auditId: string): Submitting {
  const workspace = useWorkspace();
  const [step, setStep] = useState<SubmitStep>({ name: 'syncing' });

  const sync = useCallback(
    (earlier?: unknown) =>
      syncForSubmit(workspace, auditId).then(
        () => setStep({ name: 'confirm', error: earlier }),
        (error: unknown) => setStep({ name: 'unsynced', error }),
      ),
    [workspace, auditId],
  );

  useEffect(() => void sync(), [sync]);

  function syncAgain(earlier?: unknown): Promise<void> {
    setStep({ name: 'syncing' });
    return sync(earlier);
  }

  async function send(seen: string | undefined): Promise<void> {
    const withoutPhotoIds = step.name === 'confirm' ? [...(step.missingPhotoIds ?? [])] : [];
    setStep({ name: 'sending' });
    try {
      await submitAudit(workspace, auditId, { seen, withoutPhotoIds });
    } catch (error) {
      // The server may have acted, or a teammate may have: either way, look again.
      if (!(error instanceof Refusal && matches(MissingPhotos, error.extra)))
        return syncAgain(error);
      setStep({ name: 'confirm', missingPhotoIds: [...withoutPhotoIds, ...error.extra.photoIds] });
    }
  }

  return { step, syncAgain: () => syncAgain(), send };
}
