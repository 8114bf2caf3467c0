import type { TestUser } from '@audit/server/test-utils';
import { screen } from '@testing-library/react-native';

import { downloadAudit } from '../../../application/sync/download.ts';
import { renderApp, tap } from '../../../test-utils/renderApp.tsx';
import { addYardAudit, yardRules, yardStandIn } from '../../../test-utils/yardRules.ts';

/** Taps the reference of the one item of `yard`, offline, with a newer edition on the device too. */
async function openCitedParagraph(user: TestUser) {
  await renderApp({
    user,
    standIn: await yardStandIn(),
    download: ['yard'],
    offline: true,
    async prepare(me, standIn) {
      await addYardAudit(standIn, 'dock', yardRules('three months'), 2);
      await me.engine.sync();
      await downloadAudit(me, 'dock');
    },
  });
  await tap(/Audit of the yard/);
  await tap('Start');
  await tap('YARD 2.5(b)', 'link');
}

test("an item's reference opens the audit's pinned edition, and its links stay in it", async () => {
  await openCitedParagraph('lead');
  expect(screen.getAllByTestId('cited')[1]).toHaveTextContent(/every six months/);
  await tap('YARD 2.10(b)', 'link');
  expect(screen.getByText('Edition: Issue 1')).toBeOnTheScreen();
});

test('citing a paragraph starts a finding with its reference and its text', async () => {
  await openCitedParagraph('lead');
  await tap('Choose paragraph (b)(1)');
  await tap('Cite this paragraph');
  expect(screen.getByRole('heading', { name: 'New finding' })).toBeOnTheScreen();
  expect(screen.getByText('YARD 2.5(b)(1)')).toBeOnTheScreen();
  expect(screen.getByText(/examines each crane:\s\(1\) every six months/)).toBeOnTheScreen();
});

test('someone who may not raise findings can read but not cite', async () => {
  await openCitedParagraph('answerer');
  expect(screen.getAllByTestId('cited')).toHaveLength(3);
  expect(screen.queryByRole('button', { name: /^(Cite|Choose)/ })).toBeNull();
});
