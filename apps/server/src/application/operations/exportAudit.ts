import { Refusal, type Answer, type Inspection } from '@audit/contracts';
import {
  INSPECTION_KIND_WORDS,
  INSPECTION_RESULT_WORDS,
  referenceList,
  RESULT_WORDS,
} from '@audit/domain';
import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { findPhoto } from '../../db/repositories/evidence.ts';
import { inSnapshot } from '../../db/transactions.ts';
import type { Server } from '../server.ts';
import { csvText } from './csv.ts';
import { FINDING_COLUMNS } from './exportFindings.ts';
import { jsonText, saveFile } from './files.ts';
import { wholeAudit, type WholeAudit } from './wholeAudit.ts';
import { itemLabel } from './wording.ts';

export type ExportedAudit = Readonly<
  Record<'answers' | 'findings' | 'inspections' | 'lateEntries' | 'photos', number> & {
    missingPhotoIds: string[];
  }
>;

const MAIN_FILE = 'audit.json';

function tablesOf(whole: WholeAudit): Record<string, string> {
  const names = new Map(whole.people.map(({ id, displayName }) => [id, displayName]));
  const files = new Map(whole.photos.map(({ id, file }) => [id, file]));
  const authorOf = (record?: Answer | Inspection): string | null =>
    names.get(record?.authorId ?? '') ?? null;
  const filesOf = (record?: Pick<Answer, 'photoIds'>): string =>
    (record?.photoIds ?? []).map((id) => files.get(id) ?? 'not received').join('\n');
  const answers = new Map(whole.answers.map((answer) => [answer.itemId, answer]));
  const rows = whole.checklist.sections.flatMap(({ title, items }) =>
    items.map((item) => ({ section: title, item, answer: answers.get(item.id) })),
  );
  return {
    'answers.csv': csvText(
      {
        Section: ({ section }) => section,
        Item: ({ item }) => itemLabel(item),
        Citations: ({ item }) => referenceList(item.citations),
        Result: ({ answer }) => (answer?.result ? RESULT_WORDS[answer.result] : null),
        Comment: ({ answer }) => answer?.comment ?? null,
        'Answered by': ({ answer }) => authorOf(answer),
        'Answered at': ({ answer }) => answer?.updatedAt ?? null,
        'Photo files': ({ answer }) => filesOf(answer),
      },
      rows,
    ),
    'findings.csv': csvText({ ...FINDING_COLUMNS, 'Photo files': filesOf }, whole.findings),
    'inspections.csv': csvText(
      {
        Time: ({ at }) => at,
        Kind: ({ kind }) => INSPECTION_KIND_WORDS[kind],
        Subject: ({ subject }) => subject,
        Result: ({ result }) => INSPECTION_RESULT_WORDS[result],
        Notes: ({ notes }) => notes,
        'Recorded by': authorOf,
        'Photo files': filesOf,
      },
      whole.inspections,
    ),
  };
}

async function refuseOtherExport(dir: string, auditId: string): Promise<void> {
  const path = join(dir, MAIN_FILE);
  if (!existsSync(path)) return;
  const opening = jsonText({ auditId }).replace(/\s*}\s*$/, '');
  if ((await readFile(path, 'utf8')).startsWith(opening)) return;
  throw new Refusal(
    'invalid',
    `${dir} holds another ${MAIN_FILE}. Give each audit its own folder.`,
  );
}

/** The main file is written last, so a folder that has it has the rest. */
export async function exportAudit(
  server: Server,
  auditId: string,
  dir: string,
): Promise<ExportedAudit> {
  const whole = await inSnapshot(server.db, (db) => wholeAudit(db, auditId));
  await refuseOtherExport(dir, auditId);
  await mkdir(join(dir, 'photos'), { recursive: true });
  for (const { id, file } of whole.photos) {
    const photo = file && (await findPhoto(server.db, id));
    if (photo) await writeFile(join(dir, file), photo.jpeg);
  }
  for (const [name, text] of Object.entries(tablesOf(whole))) await saveFile(join(dir, name), text);
  await saveFile(join(dir, MAIN_FILE), jsonText({ auditId, ...whole }));
  const missingPhotoIds = whole.photos.filter(({ file }) => !file).map(({ id }) => id);
  return {
    answers: whole.answers.length,
    findings: whole.findings.length,
    inspections: whole.inspections.length,
    lateEntries: whole.lateEntries.length,
    photos: whole.photos.length - missingPhotoIds.length,
    missingPhotoIds,
  };
}
