import { ANSWER_RESULTS } from '@audit/contracts';
import { formatDay, formatTime, levelCounts, RESULT_WORDS, standardsCounted } from '@audit/domain';

import { markup, type Markup } from './markup.ts';
import type { AnsweredItem, ReportData } from './reportData.ts';

export function factTable(facts: readonly (readonly [string, string | null | false])[]): Markup {
  const rows = facts.map(
    ([name, value]) => value && markup`<tr><th>${name}</th><td>${value}</td></tr>`,
  );
  return markup`<table class="facts">${rows}</table>`;
}

function codeOf({ standards }: ReportData, id: string): string {
  return standards.find((standard) => standard.id === id)?.code ?? id;
}

export function particulars(data: ReportData): Markup {
  const { audit, nameOf } = data;
  const standards = audit.standardIds.map((id) => {
    const editions = audit.editions.filter(({ standardId }) => standardId === id);
    return [codeOf(data, id), editions.map(({ name, label }) => `${name} (${label})`).join('; ')]
      .filter(Boolean)
      .join(': ');
  });
  const levels = levelCounts(
    data.findings.map(({ finding }) => finding),
    data.standards,
    audit.standardIds[0],
  );
  return factTable([
    ['Organisation', data.organisation],
    ['Site', audit.site],
    ['Planned date', formatDay(audit.plannedDate)],
    ['Closed', audit.closedAt && formatTime(audit.closedAt)],
    ['Submitted', audit.submittedAt && formatTime(audit.submittedAt)],
    ['Report made', formatDay(data.today)],
    ['Scope', audit.scope],
    ['Lead auditor', nameOf(audit.leadUserId)],
    ['Team', audit.teamUserIds.map(nameOf).join(', ')],
    ['Checklist', `${data.checklistTitle}, version ${audit.checklistVersion}`],
    ['Standards and editions', standards.join('\n')],
    ['Findings', levels.map(({ word, count }) => `${word}: ${count}`).join('\n')],
  ]);
}

function countRow(name: string, items: readonly AnsweredItem[], isTotal = false): Markup {
  const counts = [...ANSWER_RESULTS, null].map(
    (result) => items.filter(({ answer }) => (answer?.result ?? null) === result).length,
  );
  return markup`<tr class="${isTotal && 'total'}"><td>${name}</td>${counts.map((count) => markup`<td>${count}</td>`)}</tr>`;
}

function countTable(subject: string, rows: readonly Markup[]): Markup {
  const names = [subject, ...ANSWER_RESULTS.map((result) => RESULT_WORDS[result]), 'Unanswered'];
  return markup`<table class="counts"><thead><tr>${names.map((name) => markup`<th>${name}</th>`)}</tr></thead>${rows}</table>`;
}

export function results(
  data: ReportData,
  bySection: ReadonlyMap<string, readonly AnsweredItem[]>,
): Markup {
  const { audit, items, sections } = data;
  const citing = (id: string): AnsweredItem[] =>
    items.filter(({ citations }) =>
      standardsCounted(
        citations.map(({ standardId }) => standardId),
        audit.standardIds,
      ).has(id),
    );
  return markup`
    ${countTable('Section', [...sections.map(({ id, title }) => countRow(title, bySection.get(id) ?? [])), countRow('All items', items, true)])}
    ${countTable(
      'Standard',
      audit.standardIds.map((id) => countRow(codeOf(data, id), citing(id))),
    )}`;
}
