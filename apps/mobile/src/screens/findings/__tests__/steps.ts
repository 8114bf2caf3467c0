import { byFindingNumber } from '@audit/domain';
import { fireEvent, screen } from '@testing-library/react-native';

import { findingDrafts } from '../../../application/findings/findingDraft.ts';
import type { Workspace } from '../../../application/workspace.ts';
import { shownRecords } from '../../../db/repositories/shown.ts';
import { fakePhone } from '../../../test-utils/fakePhone.ts';
import { settle, tap } from '../../../test-utils/renderApp.tsx';

export async function findingsOn({ store }: Workspace) {
  const shown = await store.read((db) => shownRecords(db, 'finding', 'hangar'));
  return shown.map(({ record }) => record).sort(byFindingNumber);
}

export const draftsOn = ({ store }: Workspace) => store.read((db) => findingDrafts(db, 'hangar'));

export async function openChecklist() {
  await tap(/^Hangar audit/);
  await tap(/^(Start|Continue)$/);
}

export async function openFindings() {
  await tap(/^Hangar audit/);
  await tap(/^Findings/);
}

export async function beginFinding() {
  await openFindings();
  await tap('Raise a finding');
}

/** All three land before anything is drawn again. */
export async function tapThrice(name: string) {
  const button = await screen.findByRole('button', { name });
  const event = { nativeEvent: {}, currentTarget: 1, target: 1, stopPropagation() {} };
  await settle(() => [1, 2, 3].forEach(() => button.props.onClick(event)));
}

export async function pickDay(day: string) {
  await tap(/^Proposed due date/);
  const [picker] = screen.container.queryAll(({ type }) => type === 'RNDateTimePicker');
  await fireEvent(picker, 'valueChange', {}, new Date(`${day}T12:00`));
  await tap('Done');
}

/** A phone whose own calendar says that it is that day. */
export const phoneOn = (day: string) => fakePhone({ now: new Date(`${day}T09:00`).getTime() });

export const valueOf = (label: string) => screen.getByLabelText(label).props.value;
