import { editionKey, LinkFailure, Refusal, type Audit, type AuditPackage } from '@audit/contracts';

import {
  downloadOf,
  heldEditions,
  putChecklist,
  putEdition,
  removeDownload,
} from '../../db/repositories/downloads.ts';
import { loosenUploadedPhotos } from '../../db/repositories/photos.ts';
import { putRecords } from '../../db/repositories/records.ts';
import type { Writer } from '../../db/store.ts';
import { steadyEpoch } from '../../sync/restore.ts';
import { auditAccess } from '../fieldwork/access.ts';
import { sweepPhotos, type Reader, type Workspace } from '../workspace.ts';
import { refuseUnsent } from './unsentWork.ts';

const LOW_STORAGE_BYTES = 200 * 1024 * 1024;

export async function isStorageLow({ device }: Workspace): Promise<boolean> {
  return ((await device.freeBytes()) ?? Infinity) < LOW_STORAGE_BYTES;
}

async function heldKeys(db: Reader): Promise<Set<string>> {
  return new Set((await heldEditions(db)).map(editionKey));
}

export type DownloadState = Readonly<{ downloaded: boolean; bytesToFetch: number }>;

export async function downloadState(db: Reader, audit: Audit): Promise<DownloadState> {
  const held = await heldKeys(db);
  const lacking = audit.editions.filter((edition) => !held.has(editionKey(edition)));
  const hasChecklist =
    (await downloadOf(db, audit.id))?.checklistVersion === audit.checklistVersion;
  return {
    downloaded: hasChecklist && lacking.length === 0,
    bytesToFetch: lacking.reduce(
      (sum, edition) => sum + edition.bytes,
      hasChecklist ? 0 : audit.checklistBytes,
    ),
  };
}

async function storePackage(db: Writer, received: AuditPackage): Promise<void> {
  const { audit, deviceLetter } = received;
  if (!deviceLetter) throw new LinkFailure('bad_reply');
  // The audit may have been taken away while its package was on the way.
  await auditAccess(db, audit.id);
  const held = await heldKeys(db);
  for (const edition of audit.editions) {
    const key = editionKey(edition);
    if (held.has(key)) continue;
    const regulations = received.regulations.filter((regulation) => editionKey(regulation) === key);
    if (regulations.length !== edition.regulationCount) {
      throw new Refusal('invalid', `${edition.name} did not arrive whole. Download again.`);
    }
    await putEdition(db, edition, regulations);
  }
  await putChecklist(db, received, deviceLetter);
  await putRecords(db, 'audit', [audit]);
  await putRecords(db, 'taxonomy', received.taxonomy);
  // Those at rev 0 are the built-in ones, which the app already has.
  await putRecords(
    db,
    'standard',
    received.standards.filter(({ rev }) => rev > 0),
  );
}

/** All or nothing: a download that is cut leaves whatever was there before. */
export async function downloadAudit(
  { store, link, deviceId }: Workspace,
  auditId: string,
  onProgress?: (bytes: number) => void,
): Promise<void> {
  const { audit } = await store.read((db) => auditAccess(db, auditId));
  const documentIds = new Set(audit.editions.map(({ documentId }) => documentId));
  const held = (await store.read(heldEditions))
    .filter(({ documentId }) => documentIds.has(documentId))
    .map(editionKey);
  const query = { deviceId, held: held.join(',') || undefined };
  const epoch = await store.read(steadyEpoch);
  const received = await link.auditPackage(auditId, query, onProgress);
  await store.write(async (db) => {
    await steadyEpoch(db, epoch);
    await storePackage(db, received);
  });
}

/** Frees an audit's checklist, regulations and photos. Its records are small, and stay. */
export async function clearDownload(workspace: Workspace, auditId: string): Promise<void> {
  await workspace.store.write(async (db) => {
    await refuseUnsent(db, auditId);
    await removeDownload(db, auditId);
    await loosenUploadedPhotos(db, auditId);
  });
  await sweepPhotos(workspace);
}
