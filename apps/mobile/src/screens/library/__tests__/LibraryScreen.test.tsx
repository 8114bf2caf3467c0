import type { Regulation } from '@audit/contracts';
import { screen } from '@testing-library/react-native';

import { clearDownload } from '../../../application/sync/download.ts';
import { renderApp, settle, tap, type } from '../../../test-utils/renderApp.tsx';
import { regulationOf, yardRules, yardStandIn } from '../../../test-utils/yardRules.ts';

async function openLibrary(download = ['hangar', 'vessel', 'yard'], regulations?: Regulation[]) {
  const app = await renderApp({ standIn: await yardStandIn(regulations), download, offline: true });
  await tap('Library');
  // The tab bar ends its transition on a timer.
  await settle();
  return app;
}

const search = (query: string) => type('Search regulations', query);

async function openRule(reference: string, regulations?: Regulation[]) {
  const app = await openLibrary(['yard'], regulations);
  await search(reference);
  await tap(new RegExp(`^${reference.replace(/[.()]/g, '\\$&')}`));
  return app;
}

const title = (name: string) => screen.getByRole('heading', { name });

describe('the Library', () => {
  test('says how to get regulations when none is downloaded', async () => {
    await openLibrary([]);
    expect(screen.getByText('No regulations on this device')).toBeOnTheScreen();
  });

  test('leads from a standard through its document and contents to the text', async () => {
    await openLibrary();
    expect(screen.getByRole('heading', { name: /YARD.*Rules for yards/ })).toBeOnTheScreen();
    expect(screen.getAllByText('Test manual')).toHaveLength(2);
    await tap(/Yard rules.*Issue 1 · 5 entries/);
    expect(title('Subpart B')).toBeOnTheScreen();
    expect(screen.getByText('Means and guidance: 2')).toBeOnTheScreen();
    expect(screen.queryByText('Means 1')).toBeNull();
    await tap(/^YARD 2.10/);
    expect(screen.getByText(/approves each repair/)).toBeOnTheScreen();
    expect(screen.getByText(/Edition: Issue 1/)).toBeOnTheScreen();
    await tap(/^Next: YARD 3.1/);
    expect(screen.getByText('Text not loaded')).toBeOnTheScreen();
    await tap('Back');
    expect(title('Contents')).toBeOnTheScreen();
  });

  test("does not search another organisation's manual", async () => {
    await openLibrary();
    await search('serial number');
    expect(screen.getByText('1 result')).toBeOnTheScreen();
  });

  test('ignores case and accents, and marks the words in a snippet', async () => {
    await openLibrary();
    await search('CHARGE securite');
    expect(screen.getByText('YARD 2.10(a)')).toBeOnTheScreen();
    expect(screen.getAllByTestId('match').map(({ children }) => children[0])).toEqual([
      'chargé',
      'sécurité',
    ]);
  });

  test('takes quoted words as a phrase, and opens a result at its match', async () => {
    await openLibrary();
    await search('safe load');
    expect(screen.getByText('2 results')).toBeOnTheScreen();
    await search('"safe load"');
    expect(screen.getByText('1 result')).toBeOnTheScreen();
    await tap(/^YARD 2.5\(a\)/);
    expect(screen.getByText('1 of 2')).toBeOnTheScreen();
    expect(screen.getByTestId('current-match')).toHaveTextContent('safe load');
  });

  test('says so when nothing is found, or a reference is not on the device', async () => {
    await openLibrary();
    await search('zeppelin');
    expect(screen.getByText('Nothing found')).toBeOnTheScreen();
    await search('145a40b');
    expect(screen.getByText('145.A.40(b)')).toBeOnTheScreen();
    expect(screen.getByText('EASA · Not on this device')).toBeOnTheScreen();
  });

  test('offers more when a search has many results', async () => {
    const many = Array.from({ length: 60 }, (_, at) =>
      regulationOf(`YARD 1.${at + 1}`, '', [['Berth']]),
    );
    await openLibrary(['yard'], many);
    await search('berth');
    expect(screen.getByText('Best 50 results')).toBeOnTheScreen();
    await tap('Show more');
    expect(screen.getByText('60 results')).toBeOnTheScreen();
  });
});

describe('the viewer', () => {
  test('highlights the cited paragraph with its children, indented', async () => {
    await openRule('YARD 2.5(b)');
    const cited = screen.getAllByTestId('cited');
    expect(cited).toHaveLength(3);
    expect(cited[0]).toHaveTextContent(/The yard examines/);
    expect(cited[0]).toHaveStyle({ paddingLeft: 12 });
    expect(cited[1]).toHaveStyle({ paddingLeft: 30 });
  });

  test('shows tables by cell and images as placeholders, and cites nothing outside an audit', async () => {
    await openRule('YARD 2.5(c)');
    expect(screen.getByText('Proof load')).toBeOnTheScreen();
    expect(screen.getByText('Twice the safe load')).toBeOnTheScreen();
    expect(screen.getByText('[Image not shown: colour codes]')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Cite/ })).toBeNull();
  });

  test('has acceptable means and guidance a tap away, and the way back to their rule', async () => {
    await openRule('YARD 2.5(a)');
    await tap('Means 1', 'link');
    expect(screen.getByText('Look at every rope.')).toBeOnTheScreen();
    expect(screen.getByText('Acceptable means')).toBeOnTheScreen();
    await tap('Guide 1', 'link');
    expect(screen.getByText('Salt wears wire.')).toBeOnTheScreen();
    await tap('Rule YARD 2.5', 'link');
    expect(screen.getByText('Each sling carries its safe load.')).toBeOnTheScreen();
  });

  test('lists the guidance on the cited paragraph before the rest', async () => {
    const [rule] = yardRules();
    const guidance = ['(a)', '(b)(1)', '(c)'].map((about) =>
      regulationOf(`GM1 YARD 2.5${about}`, '', [['Advice.']], {
        kind: 'guidance',
        ruleId: rule!.id,
      }),
    );
    await openRule('YARD 2.5(b)', [rule!, ...guidance]);
    const chips = screen.getAllByRole('link', { name: /^GM1/ });
    expect(chips.map(({ props }) => props.accessibilityLabel)).toEqual([
      'GM1 YARD 2.5(b)(1)',
      'GM1 YARD 2.5(a)',
      'GM1 YARD 2.5(c)',
    ]);
  });

  test('follows a reference in the text to its paragraph, and comes back', async () => {
    await openRule('YARD 2.5(a)');
    await tap('YARD 2.10(b)', 'link');
    expect(screen.getByTestId('cited')).toHaveTextContent(/welded sling/);
    await tap('Back');
    expect(screen.getByTestId('cited')).toHaveTextContent(/Each sling carries/);
  });

  test('marks every match, counts them and steps round them', async () => {
    await openRule('YARD 2.5(a)');
    await tap('Search in this text');
    await type('Find in this text', 'SLING');
    expect(screen.getByText('1 of 3')).toBeOnTheScreen();
    expect(screen.getAllByTestId(/match$/)).toHaveLength(3);
    await tap('Previous match');
    expect(screen.getByText('3 of 3')).toBeOnTheScreen();
    expect(screen.getByTestId('current-match').parent).toHaveTextContent('Wire sling');
    await tap('Next match');
    expect(screen.getByText('1 of 3')).toBeOnTheScreen();
    await type('Find in this text', '(.*');
    expect(screen.getByText('No matches')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Next match' })).toBeDisabled();
    await tap('Done');
    expect(screen.queryByLabelText('Find in this text')).toBeNull();
  });

  test('opens a 1 MB regulation at a late paragraph without drawing the rest', async () => {
    const lines = Array.from({ length: 999 }, (_, at): [string, { paragraph: string }] => [
      `(${at + 1}) Bollard ${at + 1} ${'is painted yellow '.repeat(60)}`,
      { paragraph: `(${at + 1})` },
    ]);
    const huge = regulationOf('YARD 9.1', 'Bollards', lines);
    expect(huge.text.length).toBeGreaterThan(1e6);
    await openRule('YARD 9.1(900)', [huge]);
    expect(screen.getByTestId('cited')).toHaveTextContent(/Bollard 900 /);
    expect(screen.getAllByText(/^Bollard \d+ /).length).toBeLessThan(20);

    await tap('Show earlier text');
    expect(screen.getByText(/^Bollard 885 /)).toBeOnTheScreen();
    await tap('Show more text');
    expect(screen.getByText(/^Bollard 914 /)).toBeOnTheScreen();
    await tap('Search in this text');
    await type('Find in this text', 'bollard 12 ');
    expect(screen.getByTestId('current-match').parent).toHaveTextContent(/^Bollard 12 /);
    expect(screen.getAllByText(/^Bollard \d+ /).length).toBeLessThan(20);
  });

  test('asks for a download once its text has been cleared', async () => {
    const app = await openRule('YARD 2.5(a)');
    await settle(() => clearDownload(app, 'yard'));
    expect(screen.getByText('Download needed')).toBeOnTheScreen();
  });
});
