import { Refusal, type AuditCommand } from '@audit/contracts';
import {
  auditAfterCommand,
  closeBlockers,
  describeBlockers,
  refuseErrors,
  representativeErrors,
  type CloseBlocker,
} from '@audit/domain';

import { checklistItems } from '../../db/repositories/checklist.ts';
import { enqueue } from '../../db/repositories/queue.ts';
import { shownRecords } from '../../db/repositories/shown.ts';
import { namesIn, type NameOf } from '../people.ts';
import type { Reader, Workspace } from '../workspace.ts';
import { requireAccess } from './access.ts';
import { timeOfEdit } from './queueing.ts';

export async function blockersOf(db: Reader, auditId: string): Promise<CloseBlocker[]> {
  const items = await checklistItems(db, auditId);
  if (items.length === 0) throw new Refusal('not_found', 'Download the audit before closing it.');
  const answers = await shownRecords(db, 'answer', auditId);
  const findings = await shownRecords(db, 'finding', auditId);
  return closeBlockers(
    items,
    new Map(answers.map(({ record }) => [record.itemId, record.result])),
    findings.map(({ record }) => record),
  );
}

function labelOf({ action, userId = '' }: AuditCommand, nameOf: NameOf): string {
  return {
    close: 'Closing the audit',
    reopen: 'Reopening the audit',
    share: `Sharing with ${nameOf(userId)}`,
    unshare: `Taking ${nameOf(userId)} off the team`,
  }[action];
}

/** Closes, reopens, shares or unshares, offline too. One that would change nothing queues nothing. */
export function commandAudit(
  workspace: Workspace,
  auditId: string,
  command: Omit<AuditCommand, 'at'>,
): Promise<void> {
  return workspace.store.write(async (db) => {
    const { audit } = await requireAccess(db, auditId, command.action);
    const at = await timeOfEdit(workspace, db);
    if (auditAfterCommand(audit, command, at) === audit) return;
    if (command.action === 'close') {
      refuseErrors(representativeErrors(command.representative ?? ''));
      const blockers = await blockersOf(db, auditId);
      if (blockers.length > 0) throw new Refusal('close_rules', describeBlockers(blockers));
    }
    await enqueue(db, {
      id: workspace.newChangeId(),
      entity: 'audit',
      entityId: auditId,
      parentId: auditId,
      op: 'upsert',
      payload: { ...command, at },
      baseRev: audit.rev,
      createdAt: at,
      label: labelOf(command, await namesIn(db, audit.orgId)),
    });
  });
}
