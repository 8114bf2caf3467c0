import { anInspection } from '@audit/contracts/fixtures';
import { screen } from '@testing-library/react-native';

import { saveInspection } from '../../../application/fieldwork/inspections.ts';
import { closeWithFinding } from '../../../test-utils/doneWork.ts';
import { renderApp, restartApp, settle, tap, type } from '../../../test-utils/renderApp.tsx';

async function openList() {
  await tap(/Hangar audit/);
  await tap(/^Inspections/);
}

test('an observation is recorded and edited offline, with a photo, and syncs as one record', async () => {
  const app = await renderApp({ offline: true });
  app.phone.library = [{ uri: 'extinguisher' }];
  await openList();
  expect(screen.getByText('No inspections yet')).toBeOnTheScreen();
  await tap('Add');
  await tap('Save');
  expect(screen.getByText('The object inspected needs at least 3 characters.')).toBeOnTheScreen();
  await type('Object inspected', 'Fire extinguishers');
  await tap('Observation', 'radio');
  await tap('Add photo from library');
  await tap('Save');
  expect(await screen.findByText(/^Observation · .* · 1 photo$/)).toBeOnTheScreen();
  expect(screen.getByText('Pending')).toBeOnTheScreen();

  await tap(/Fire extinguishers/);
  await type('Notes', 'One seal is broken.');
  await tap('Save');
  await settle(() => (app.phone.setNetwork({ online: true }), app.engine.sync()));
  expect(await app.standIn.records('inspection')).toMatchObject([
    {
      subject: 'Fire extinguishers',
      kind: 'observation',
      notes: 'One seal is broken.',
      photoIds: [expect.any(String)],
    },
  ]);
});

test('unsaved typing comes back after the app is killed, and can be discarded', async () => {
  const { phone, standIn } = await renderApp();
  await openList();
  await tap('Add');
  await type('Notes', 'Half a sentence');
  await restartApp(phone, standIn);
  await openList();
  await tap(/Not saved/);
  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Half a sentence');
  await tap('Discard unsaved changes');
  await tap('Discard');
  expect(await screen.findByText('No inspections yet')).toBeOnTheScreen();
});

test('an unsatisfactory one offers a finding that starts from it', async () => {
  await renderApp({ offline: true });
  await openList();
  await tap('Add');
  await type('Object inspected', 'Hydraulic jack');
  expect(screen.queryByText('Save and raise a finding')).toBeNull();
  await tap('Unsatisfactory', 'radio');
  await tap('Save and raise a finding');
  expect(await screen.findByLabelText('Title')).toHaveDisplayValue(/Hydraulic jack/);
});

test('once the audit is closed, inspections can be read but not added or changed', async () => {
  await renderApp({
    async prepare(me) {
      await saveInspection(me, { id: 'i1', auditId: 'hangar', content: anInspection() });
      await closeWithFinding(me);
    },
  });
  await openList();
  expect(screen.getByRole('button', { name: 'Add' })).toBeDisabled();
  await tap(/Fire extinguishers/);
  expect(screen.getByText('Read-only')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
});
