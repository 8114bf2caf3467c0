import {
  change,
  changeTeam,
  emailOf,
  refreshAudits,
  seededStandIn,
  storeChecklist,
  testChecklist,
} from '@audit/server/test-utils';
import { screen } from '@testing-library/react-native';

import { commandAudit } from '../../../application/fieldwork/commands.ts';
import type { Workspace } from '../../../application/workspace.ts';
import { auditor } from '../../../test-utils/auditor.ts';
import { renderApp, settle, tap } from '../../../test-utils/renderApp.tsx';
import { answer, openOverview, question } from '../../checklist/__tests__/steps.ts';

const button = (name: string) => screen.getByRole('button', { name });

async function answerAll(who: Workspace) {
  for (const item of [1, 2, 3, 4]) await answer(who, item, { result: 'compliant' });
}

test('a downloaded audit shows as synced, and opens its checklist and regulation offline', async () => {
  const me = await renderApp({ download: [] });
  await openOverview();
  expect(screen.getByText(/Base maintenance/)).toBeVisible();
  expect(screen.getByText(/^\d+ kB to fetch/)).toBeVisible();
  const held = me.standIn.holdNext('auditPackage');
  await tap('Download for offline');
  expect(screen.getByRole('progressbar', { name: 'Download' })).toBeVisible();
  await settle(held.release);
  expect(await screen.findByText('Ready offline')).toBeVisible();
  expect(screen.getAllByText('Synced')).not.toHaveLength(0);

  await settle(() => me.phone.setNetwork({ online: false }));
  await tap('Start');
  await tap('MOE 2.5(b)', 'link');
  expect(await screen.findByText(/Test equipment is calibrated/)).toBeVisible();
});

test('"Continue" fetches the audit if it must, and opens the first unanswered item', async () => {
  await renderApp({
    download: [],
    prepare: async (me, standIn) => {
      const member = await auditor(standIn, 'member');
      await answer(member, 1, { result: 'compliant' });
      await member.engine.sync();
      await me.engine.sync();
    },
  });
  await openOverview();
  expect(screen.getByText('1 of 4 answered')).toBeVisible();
  await tap('Continue');
  await question('Is tool 2 calibrated?');
});

test('low storage is warned of first, and a cut download leaves "Download needed"', async () => {
  const me = await renderApp({ download: [] });
  me.phone.freeBytes = 150e6;
  await openOverview();
  await tap('Start');
  expect(screen.getByText('Storage is low')).toBeVisible();
  expect(me.standIn.log.map(({ name }) => name)).not.toContain('auditPackage');

  me.standIn.failNext('auditPackage', 'lost_reply');
  await tap('Download anyway');
  expect(await screen.findByText(/Your work is safe on this device/)).toBeVisible();
  await settle(() => me.phone.setNetwork({ online: false }));
  expect(screen.getByText('Download needed')).toBeVisible();
  expect(button('Start')).toBeDisabled();
});

test('without canClose, "Close audit" on a complete audit is disabled and says why', async () => {
  await renderApp({ user: 'member', prepare: answerAll });
  await openOverview();
  expect(button('Close audit')).toBeDisabled();
  expect(screen.getByText(/You do not have permission to close audits/)).toBeVisible();
  expect(screen.getByText(/You do not have permission to submit audits/)).toBeVisible();
  expect(screen.queryByText('Share or unshare')).toBeNull();
});

test('offline, a closed audit cannot be submitted but can be reopened', async () => {
  await renderApp({
    offline: true,
    prepare: async (me) => {
      await answerAll(me);
      await commandAudit(me, 'hangar', { action: 'close', representative: 'Test Foreman' });
    },
  });
  await openOverview();
  expect(screen.getByText(/Test Foreman/)).toBeVisible();
  expect(button('Submit')).toBeDisabled();
  expect(screen.getByText(/Submitting needs a connection/)).toBeVisible();
  await tap('Reopen');
  await tap('Reopen audit');
  expect(screen.getByText('In progress')).toBeVisible();
  expect(button('Close audit')).toBeEnabled();
});

test('the lead shares and unshares offline, and the server follows', async () => {
  const me = await renderApp({ offline: true });
  await openOverview();
  await tap(/Share or unshare/);
  await tap(/Test Colleague/, 'checkbox');
  await tap(/Test Answerer/, 'checkbox');
  await tap('Done');
  expect(screen.getByText('Test Colleague')).toBeVisible();
  expect(screen.queryByText('Test Answerer')).toBeNull();

  await settle(() => (me.phone.setNetwork({ online: true }), me.engine.sync()));
  const audits = await me.standIn.records('audit');
  expect(audits.find(({ id }) => id === 'hangar')?.teamUserIds).toEqual(['member', 'colleague']);
});

test('the lead can read what arrived too late', async () => {
  await renderApp({
    prepare: async (me, standIn) => {
      const member = await auditor(standIn, 'member');
      await answer(member, 2, { result: 'non_compliant', comment: 'No label' });
      await changeTeam(standIn.server, 'hangar', 'unshare', emailOf('member'));
      await member.engine.sync();
      await me.engine.sync();
    },
  });
  await openOverview();
  expect(screen.getByText('1 late entry')).toBeVisible();
  await tap('Read what arrived');
  expect(screen.getByText('Item 1.2: Non-compliant')).toBeVisible();
  expect(screen.getByText('No label')).toBeVisible();
});

test('an audit that is taken away while it is open says so', async () => {
  const me = await renderApp({ user: 'member' });
  await openOverview();
  await tap('Start');
  await changeTeam(me.standIn.server, 'hangar', 'unshare', emailOf('member'));
  await settle(() => me.engine.sync());
  expect(await screen.findByText('This audit is no longer shared with you.')).toBeVisible();
});

test('a newer checklist is a notice on the overview, and the items stay as they were', async () => {
  const standIn = await seededStandIn();
  await renderApp({
    standIn,
    prepare: async (me) => {
      await change(standIn.server, 'all', async (write) => {
        await storeChecklist(write, testChecklist('mro', 5, 2), 'mro');
        await refreshAudits(write);
      });
      await me.engine.sync();
    },
  });
  await openOverview();
  expect(screen.getByText('Checklist version 2 is out')).toBeVisible();
  expect(screen.getByText(/Items added: 2\.2/)).toBeVisible();
  expect(screen.getByText('0 of 4 answered')).toBeVisible();
});
