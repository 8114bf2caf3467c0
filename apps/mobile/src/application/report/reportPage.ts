import type { Inspection } from '@audit/contracts';
import {
  findingFacts,
  formatTime,
  INSPECTION_KIND_WORDS,
  INSPECTION_RESULT_WORDS,
  referenceList,
  RESULT_WORDS,
  type PhotoFields,
  type WordedFinding,
} from '@audit/domain';

import { markup, type Markup } from './markup.ts';
import type { AnsweredItem, ReportData } from './reportData.ts';
import { REPORT_STYLE } from './reportStyle.ts';
import { factTable, particulars, results } from './reportSummary.ts';

/** `data:` addresses by photo id. */
export type InlinePhotos = ReadonlyMap<string, string>;

function figures({ photoIds, photoNotes }: PhotoFields, photos: InlinePhotos): Markup[] {
  return photoIds.map((id) => {
    const note = photoNotes?.find((candidate) => candidate.id === id);
    const source = photos.get(id);
    const words = [
      !source && 'Photo not on this device',
      note?.caption,
      note && formatTime(note.takenAt),
    ];
    return markup`<figure>${source && markup`<img src="${source}" alt="">`}<figcaption>${words.filter(Boolean).join(' · ')}</figcaption></figure>`;
  });
}

function findingArticle(worded: WordedFinding, photos: InlinePhotos): Markup {
  const { finding, level } = worded;
  const part = (name: string, text: string): Markup | false =>
    text.trim() !== '' && markup`<h4>${name}</h4><p>${text.trim()}</p>`;
  return markup`<article class="${finding.level}">
    <h3>${finding.number} · ${level && `${level} · `}${finding.title}</h3>
    ${part('Requirement', `${referenceList(finding.citations)}\n${finding.requirement}`)}
    ${part('Evidence', finding.evidence)}${part('Statement', finding.description)}
    ${factTable(findingFacts(worded))}${figures(finding, photos)}</article>`;
}

function inspectionRow(inspection: Inspection, photos: InlinePhotos): Markup {
  const { at, kind, subject, notes, result } = inspection;
  return markup`<tr><td class="brief">${formatTime(at)}</td>
    <td><b>${INSPECTION_KIND_WORDS[kind]}: ${subject}</b><p>${notes}</p>${figures(inspection, photos)}</td>
    <td class="brief ${result}">${INSPECTION_RESULT_WORDS[result]}</td></tr>`;
}

function answerRow(
  { number, question, citations, answer }: AnsweredItem,
  photos: InlinePhotos,
): Markup {
  return markup`<tr><td class="brief">${number}</td>
    <td><p>${question}</p><p class="quiet">${referenceList(citations)}</p><p><i>${answer?.comment}</i></p>${answer && figures(answer, photos)}</td>
    <td class="brief ${answer?.result}">${answer?.result ? RESULT_WORDS[answer.result] : 'Unanswered'}</td></tr>`;
}

export function reportPage(data: ReportData, photos: InlinePhotos): string {
  const { audit, findings, inspections, sections } = data;
  const isDraft = audit.state !== 'closed' && audit.state !== 'submitted';
  const bySection = new Map(sections.map(({ id }) => [id, [] as AnsweredItem[]]));
  for (const item of data.items) bySection.get(item.sectionId)?.push(item);
  // A photo that an answer shares with its finding is printed once, with the finding.
  const withFindings = new Set(findings.flatMap(({ finding }) => finding.photoIds));
  const ownPhotos = ({ answer, ...item }: AnsweredItem): AnsweredItem => ({
    ...item,
    answer: answer && {
      ...answer,
      photoIds: answer.photoIds.filter((id) => !withFindings.has(id)),
    },
  });
  const answers = sections.map(
    ({ id, title }) =>
      markup`<tr class="group"><th colspan="3">${title}</th></tr>${bySection.get(id)?.map((item) => answerRow(ownPhotos(item), photos))}`,
  );
  return markup`<!doctype html><html lang="en"><head><meta charset="utf-8">
    <meta name="viewport" content="width=device-width"><title>${isDraft && 'Draft: '}${audit.title}</title>
    <style>${REPORT_STYLE}</style></head><body>
    ${isDraft && markup`<p class="draft">DRAFT. The audit is not closed, and its results may still change.</p>`}
    <p class="eyebrow">Audit report</p><h1>${audit.title}</h1>${particulars(data)}
    <h2>Results</h2>${results(data, bySection)}
    <h2>Findings</h2>${findings.length > 0 ? findings.map((worded) => findingArticle(worded, photos)) : 'None raised.'}
    <h2>Inspections</h2>${inspections.length > 0 ? markup`<table>${inspections.map((one) => inspectionRow(one, photos))}</table>` : 'None recorded.'}
    <h2>Answers</h2><table>${answers}</table>
    <div class="signatures">
      <div><b>${data.nameOf(audit.leadUserId)}</b><p class="quiet">Lead auditor: signature and date${isDraft && ' (draft)'}</p></div>
      <div><b>${audit.representative || 'Name:'}</b><p class="quiet">For the auditee: signature and date${isDraft && ' (draft)'}</p></div>
    </div></body></html>`.source;
}
