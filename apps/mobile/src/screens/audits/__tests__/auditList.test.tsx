import { addAudit, changeTeam, emailOf, seededStandIn } from '@audit/server/test-utils';
import { screen, within } from '@testing-library/react-native';

import { renderApp, settle, tap } from '../../../test-utils/renderApp.tsx';
import { answer } from '../../checklist/__tests__/steps.ts';

const card = (name: RegExp) => within(screen.getByRole('button', { name }));

async function withAudits(titles: string[]) {
  const standIn = await seededStandIn();
  for (const [index, title] of titles.entries()) {
    await addAudit(standIn.server, {
      id: `extra-${index}`,
      orgId: 'mro',
      checklistId: 'mro-checklist',
      title,
      site: 'Line station',
      plannedDate: '2027-02-01',
      leadEmail: emailOf('lead'),
    });
  }
  return standIn;
}

test('a row has the title, standards, date, site, state, progress and sync state', async () => {
  await renderApp({ offline: true, prepare: (me) => answer(me, 1, { result: 'na' }) });
  for (const text of ['Hangar 2 · 1 Mar 2027', 'EASA · MOE', 'In progress', '1/4', 'Pending']) {
    expect(card(/^Hangar audit/).getByText(text)).toBeVisible();
  }
});

test('only the audits of the chosen organisation are listed', async () => {
  await renderApp();
  expect(screen.queryByText('Vessel audit')).toBeNull();
  await tap(/Switch organisation/);
  await tap(/Test Shipping/);
  expect(await screen.findByText('Vessel audit')).toBeVisible();
  expect(screen.queryByText('Hangar audit')).toBeNull();
});

test('work in hand comes first, and filters go by state and by any standard touched', async () => {
  await renderApp({
    standIn: await withAudits(['Line audit']),
    prepare: (me) => answer(me, 1, { result: 'na' }),
  });
  const titles = () =>
    screen.queryAllByText(/^(Hangar|Line) audit$/).map((text) => text.children[0]);
  expect(titles()).toEqual(['Hangar audit', 'Line audit']);
  await tap('Assigned', 'checkbox');
  expect(titles()).toEqual(['Line audit']);
  await tap('Standard: all');
  await tap(/^MOE/, 'radio');
  expect(titles()).toEqual(['Line audit']);
  await tap('Closed', 'checkbox');
  await tap('Show all audits');
  expect(titles()).toHaveLength(2);
});

test('an audit that is not on the device says "Download needed" once offline', async () => {
  const me = await renderApp({ standIn: await withAudits(['Line audit']) });
  expect(screen.queryByText('Download needed')).toBeNull();
  await settle(() => me.phone.setNetwork({ online: false }));
  expect(card(/^Line audit/).getByText('Download needed')).toBeVisible();
  expect(card(/^Hangar audit/).getByText('Ready offline')).toBeVisible();
});

test('an empty list says what to do, and a sync brings a newly shared audit', async () => {
  const { standIn } = await renderApp({ user: 'colleague', download: [] });
  expect(screen.getByText('No audits assigned — pull to refresh')).toBeVisible();
  expect(screen.queryByRole('button', { name: /Switch organisation/ })).toBeNull();

  standIn.failNext('pull', 'unreachable');
  await tap('Sync audits');
  expect(screen.getByText(/Your work is safe on this device/)).toBeVisible();

  await changeTeam(standIn.server, 'hangar', 'share', emailOf('colleague'));
  await tap('Sync audits');
  expect(await screen.findByText('Hangar audit')).toBeVisible();
});

test('a long list costs no query for each audit', async () => {
  let statements = 0;
  await renderApp({
    standIn: await withAudits(Array.from({ length: 200 }, (_, index) => `Station ${index}`)),
    prepare: async (me) => void (me.phone.beforeSql = () => void (statements += 1)),
  });
  expect(screen.getByText('Station 0')).toBeVisible();
  expect(statements).toBeLessThan(100);
});
