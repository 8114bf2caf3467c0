import { LinkFailure, Refusal } from '@audit/contracts';
import { localDay } from '@audit/domain';

import { photosById } from '../../db/repositories/photos.ts';
import type { PhotoSizing } from '../device.ts';
import { photoFile } from '../fieldwork/photos.ts';
import type { Workspace } from '../workspace.ts';
import { reportData, type ReportData } from './reportData.ts';
import { reportPage, type InlinePhotos } from './reportPage.ts';

/** Sharp at the 55 mm that it is printed, and about 40 kB. */
const PRINTED: PhotoSizing = { longEdge: 640, quality: 0.6 };

type OnProgress = (done: number, total: number) => void;

/** A teammate's photos are fetched while the link holds. One that cannot be had is named as absent. */
async function inlinePhotos(
  workspace: Workspace,
  data: ReportData,
  onProgress: OnProgress,
): Promise<InlinePhotos> {
  const { store, device } = workspace;
  const records = [
    ...data.findings.map(({ finding }) => finding),
    ...data.inspections,
    ...data.items.map(({ answer }) => answer),
  ];
  const ids = [...new Set(records.flatMap((record) => record?.photoIds ?? []))];
  const held = new Map(
    (await store.read((db) => photosById(db, ids))).map(({ id, fileName }) => [id, fileName]),
  );
  const inlined = new Map<string, string>();
  let mayFetch = device.network.current().online;
  for (const [done, id] of ids.entries()) {
    onProgress(done, ids.length);
    const fileName = !mayFetch
      ? held.get(id)
      : await photoFile(workspace, data.audit.id, id).catch((error: unknown) => {
          if (error instanceof LinkFailure) mayFetch = false;
          else if (!(error instanceof Refusal)) throw error;
        });
    const source = fileName && (await device.photos.inline(fileName, PRINTED));
    if (source) inlined.set(id, source);
  }
  return inlined;
}

export async function shareReport(
  workspace: Workspace,
  auditId: string,
  onProgress: OnProgress,
): Promise<void> {
  const { store, device } = workspace;
  const data = await store.read((db) => reportData(db, auditId, localDay(device.clock.now())));
  if (data.items.length === 0)
    throw new Refusal('not_found', 'Download the audit to make its report.');
  const page = reportPage(data, await inlinePhotos(workspace, data, onProgress));
  await device.sharing.pdf(`${data.audit.title} ${data.audit.plannedDate}`, page);
}
