/** Every refusal, with its HTTP status and the message it carries unless a caller says more. */
const CATALOGUE = {
  malformed: [400, 'The request is malformed.'],
  wrong_credentials: [401, 'Wrong e-mail address or password.'],
  session_expired: [401, 'The session has ended. Sign in again.'],
  refresh_refused: [401, 'The session could not be renewed. Sign in again.'],
  no_access: [403, 'You do not have access to this.'],
  not_permitted: [403, 'You do not have permission for this.'],
  off_team: [403, 'You are no longer on this audit. Your entry was kept for the lead auditor.'],
  not_found: [404, 'There is no such thing here.'],
  conflict: [409, 'Someone else changed this in the meantime.'],
  epoch_changed: [409, 'The server was restored from a backup. Sync again.'],
  not_closed: [409, 'Close the audit before submitting it.'],
  close_rules: [409, 'The audit is not ready to close.'],
  photos_missing: [409, 'Some photos have not reached the server.'],
  changed_since: [409, 'The audit changed after you reviewed it. Look again, then submit.'],
  too_large: [413, 'The request is too large.'],
  unsupported_type: [415, 'The body is not of a type that this call takes.'],
  invalid: [422, 'The record is not valid.'],
  audit_closed: [422, 'The audit is closed. Reopen it to make changes.'],
  audit_submitted: [422, 'The audit was submitted and can no longer change.'],
  too_many_attempts: [429, 'Too many failed sign-ins. Try again in 15 minutes.'],
  server_fault: [500, 'The server failed. Nothing was changed; try again.'],
} as const;

export type RefusalCode = keyof typeof CATALOGUE;

export function isRefusalCode(code: string): code is RefusalCode {
  return Object.hasOwn(CATALOGUE, code);
}

export class Refusal extends Error {
  readonly code: RefusalCode;
  readonly status: number;
  /** Sent beside `error` in the reply. */
  readonly extra: Readonly<Record<string, unknown>>;

  constructor(code: RefusalCode, message?: string, extra: Record<string, unknown> = {}) {
    const [status, usualMessage] = CATALOGUE[code];
    super(message ?? usualMessage);
    this.name = 'Refusal';
    this.code = code;
    this.status = status;
    this.extra = extra;
  }
}
