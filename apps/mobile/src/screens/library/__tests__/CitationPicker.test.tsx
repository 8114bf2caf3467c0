import { fireEvent, render, screen } from '@testing-library/react-native';

import { messageOf } from '../../../application/messages.ts';
import { downloadAudit } from '../../../application/sync/download.ts';
import { AppShell } from '../../../components/AppShell.tsx';
import { WorkspaceContext } from '../../../hooks/services.ts';
import { auditor } from '../../../test-utils/auditor.ts';
import { settle, tap, type } from '../../../test-utils/renderApp.tsx';
import { addYardAudit, yardRules, yardStandIn } from '../../../test-utils/yardRules.ts';
import { CitationPicker } from '../CitationPicker.tsx';

/** The picker of `yard`, on a device that also holds a newer edition and another company's manual. */
async function openPicker() {
  const standIn = await yardStandIn();
  const me = await auditor(standIn, 'lead', { download: ['hangar', 'vessel', 'yard'] });
  await addYardAudit(standIn, 'dock', yardRules('three months'), 2);
  await me.engine.sync();
  await downloadAudit(me, 'dock');
  const handlers = { onPick: jest.fn(), onClose: jest.fn() };
  await render(
    <AppShell mode="light" describeFailure={messageOf}>
      <WorkspaceContext value={me}>
        <CitationPicker auditId="yard" visible {...handlers} />
      </WorkspaceContext>
    </AppShell>,
  );
  await settle();
  return handlers;
}

const search = (query: string) => type('Search regulations', query);
const offered = () =>
  screen
    .getAllByLabelText(/^Cite (?!as typed|a regulation)/)
    .map(({ props }) => props.accessibilityLabel);

test('a result is cited in one tap, with the text of the pinned edition', async () => {
  const { onPick, onClose } = await openPicker();
  await search('yard 2.5 b 1');
  await tap('Cite YARD 2.5(b)(1)');
  expect(onPick).toHaveBeenCalledWith({
    citation: {
      standardId: 'YARD',
      regulationId: 'YARD 2.5',
      paragraph: '(b)(1)',
      reference: 'YARD 2.5(b)(1)',
    },
    requirement: '(b) The yard examines each crane:\n(1) every six months; and',
  });
  expect(onClose).toHaveBeenCalled();
});

test('a paragraph is found by browsing, chosen by a tap, and let go by another', async () => {
  const { onPick } = await openPicker();
  await tap(/Yard rules.*Issue 1/);
  await tap(/^YARD 2.5/);
  await tap('Choose paragraph (c)');
  await tap('Choose paragraph (c)');
  expect(screen.getByRole('button', { name: 'Cite this regulation' })).toBeOnTheScreen();
  await fireEvent.press(screen.getByText('Each sling carries its safe load.'));
  await tap('Cite this paragraph');
  expect(onPick.mock.calls[0][0]).toMatchObject({
    citation: { reference: 'YARD 2.5(a)' },
    requirement: '(a) Each sling carries its safe load.',
  });
});

test("an ambiguous reference offers the audit's own standard first, and no other company's manual", async () => {
  await openPicker();
  await search('2.5(a)');
  expect(offered()).toEqual(['Cite YARD 2.5(a)', 'Cite MOE 2.5(a)']);
});

test('a reference that is not on the device is cited as its issuer writes it', async () => {
  const { onPick } = await openPicker();
  await search('145a40b');
  await tap('Cite 145.A.40(b) under EASA');
  expect(onPick).toHaveBeenCalledWith({
    citation: {
      standardId: 'EASA',
      regulationId: null,
      paragraph: '(b)',
      reference: '145.A.40(b)',
    },
    requirement: '',
  });
});

test('a reference in an unknown numbering is cited under the standard that the auditor names', async () => {
  const { onPick } = await openPicker();
  await search('Harbour notice 7');
  await tap('Cite as typed');
  await tap(/^Flag/);
  expect(onPick.mock.calls[0][0].citation).toEqual({
    standardId: 'Flag',
    regulationId: null,
    paragraph: null,
    reference: 'Harbour notice 7',
  });
});

test('a query too long for a citation cannot be cited as typed', async () => {
  await openPicker();
  await search('x'.repeat(301));
  expect(screen.getByText('Nothing found')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Cite as typed' })).toBeNull();
});

test('Back from the viewer returns to the results, and Close picks nothing', async () => {
  const { onPick, onClose } = await openPicker();
  await search('welded');
  await tap(/^YARD 2.10\(b\)/);
  await tap('Back');
  expect(screen.getByLabelText('Search regulations')).toHaveDisplayValue('welded');
  await tap('Close');
  expect(onClose).toHaveBeenCalled();
  expect(onPick).not.toHaveBeenCalled();
});
