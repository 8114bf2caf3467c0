import { answerId } from '@audit/contracts';
import { screen } from '@testing-library/react-native';

import { answerItem, type AnswerContent } from '../../../application/fieldwork/answers.ts';
import type { Workspace } from '../../../application/workspace.ts';
import { shownRecord } from '../../../db/repositories/shown.ts';
import { tap } from '../../../test-utils/renderApp.tsx';

export function answer(who: Workspace, item: number, change: Partial<AnswerContent>) {
  return answerItem(who, { auditId: 'hangar', itemId: `item-${item}`, change });
}

export async function stored({ store }: Workspace, item: number) {
  const id = answerId('hangar', `item-${item}`);
  return (await store.read((db) => shownRecord(db, 'answer', id)))?.record;
}

export const openOverview = () => tap(/^Hangar audit/);

export async function startAudit() {
  await openOverview();
  await tap(/^(Start|Continue|Read the checklist)$/);
}

export async function openSection(title = /^Tools/) {
  await openOverview();
  await tap(title);
}

export const question = (name: string) => screen.findByRole('heading', { name });

/** The numbers of the rows in the list. */
export function listed() {
  const rows = screen.queryAllByRole('button', { name: /^Item \d/ });
  return rows.map((row) => /^Item ([\d.]+)/.exec(row.props.accessibilityLabel)?.[1]).sort();
}
