import { LinkFailure, Refusal } from '@audit/contracts';

/** What to tell the auditor about a failure: what happened, and what to do. */
export function messageOf(error: unknown): string {
  if (error instanceof Refusal) return error.message;
  if (error instanceof LinkFailure) return `${error.message} Your work is safe on this device.`;
  const text = error instanceof Error ? error.message : String(error);
  return /disk is full|SQLITE_FULL|no space left|ENOSPC|not enough space|quota/i.test(text)
    ? 'This device is out of storage, so nothing was saved. Free some space and try again.'
    : text;
}
