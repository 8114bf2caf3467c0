import type { Answer, Audit, Inspection } from '@audit/contracts';

import {
  checklistItems,
  sectionsOf,
  type PlacedItem,
  type SectionHeading,
} from '../../db/repositories/checklist.ts';
import { downloadOf } from '../../db/repositories/downloads.ts';
import { getSetting } from '../../db/repositories/settings.ts';
import { shownRecords } from '../../db/repositories/shown.ts';
import { auditFindings, type AuditFindings } from '../findings/auditFindings.ts';
import { namesIn, type NameOf } from '../people.ts';
import type { Reader } from '../workspace.ts';

export type AnsweredItem = PlacedItem & Readonly<{ answer: Answer | undefined }>;

export type ReportData = Pick<AuditFindings, 'findings' | 'standards'> &
  Readonly<{
    audit: Audit;
    today: string;
    organisation: string;
    checklistTitle: string;
    sections: readonly SectionHeading[];
    items: readonly AnsweredItem[];
    inspections: readonly Inspection[];
    nameOf: NameOf;
  }>;

export async function reportData(db: Reader, auditId: string, today: string): Promise<ReportData> {
  const { access, findings, standards } = await auditFindings(db, auditId, today);
  const { audit } = access;
  const answers = new Map(
    (await shownRecords(db, 'answer', auditId)).map(({ record }) => [record.itemId, record]),
  );
  const inspections = (await shownRecords(db, 'inspection', auditId)).map(({ record }) => record);
  const organisations = await getSetting(db, 'organisations');
  return {
    audit,
    today,
    findings,
    standards,
    organisation: organisations.find(({ id }) => id === audit.orgId)?.name ?? '',
    checklistTitle: (await downloadOf(db, auditId))?.checklistTitle ?? '',
    sections: await sectionsOf(db, auditId),
    items: (await checklistItems(db, auditId)).map((item) => ({
      ...item,
      answer: answers.get(item.id),
    })),
    inspections: inspections.sort((a, b) => a.at.localeCompare(b.at)),
    nameOf: await namesIn(db, audit.orgId),
  };
}
