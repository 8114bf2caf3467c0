import { seededStandIn } from '@audit/server/test-utils';
import { screen } from '@testing-library/react-native';

import { auditor } from '../../../test-utils/auditor.ts';
import { renderApp, settle, tap, type } from '../../../test-utils/renderApp.tsx';
import { answer, listed, openSection, question, stored } from './steps.ts';

const filter = (name: string) => tap(name, 'checkbox');

test('a section is answered in place, and leads on to the next', async () => {
  const me = await renderApp({ offline: true });
  await openSection();
  expect(listed()).toEqual(['1.1', '1.2']);
  await tap('Compliant, item 1.2', 'radio');
  expect(screen.getByRole('radio', { name: 'Compliant, item 1.2' })).toBeChecked();
  expect(screen.getByText('1/2')).toBeVisible();
  expect(await stored(me, 2)).toMatchObject({ result: 'compliant' });

  await tap('Next unanswered');
  expect(listed()).toEqual(['2.1', '2.2']);
  await tap(/^Section: People/);
  await tap(/^Tools/);
  await tap('Next section: People');
  await tap('Show one by one');
  await question('Is mechanic 1 trained?');
});

test('search finds items in any section by words, number or reference', async () => {
  await renderApp({ offline: true });
  await openSection();
  await tap('Search and filter');
  await type('Search the checklist', 'TRAINED mechanic');
  expect(listed()).toEqual(['2.1', '2.2']);
  await type('Search the checklist', '1.2');
  expect(listed()).toEqual(['1.2']);
  await type('Search the checklist', 'moe 2.5b');
  expect(listed()).toEqual(['1.1', '1.2']);
  await type('Search the checklist', 'lifeboat');
  await tap('Show all items');
  expect(listed()).toEqual(['1.1', '1.2']);
});

test('filters pick unanswered items, each result and my own', async () => {
  await renderApp({
    prepare: async (me, standIn) => {
      const member = await auditor(standIn, 'member');
      await answer(member, 3, { result: 'non_compliant' });
      await member.engine.sync();
      await me.engine.sync();
      await answer(me, 1, { result: 'compliant' });
      await answer(me, 4, { comment: 'Ask the foreman' });
    },
  });
  await openSection();
  await tap('Search and filter');
  await filter('Non-compliant');
  expect(listed()).toEqual(['2.1']);
  expect(screen.getByText('Needs a finding')).toBeVisible();
  expect(screen.getByText('Test Member')).toBeVisible();
  await filter('Mine');
  expect(listed()).toEqual(['1.1']);
  await filter('Unanswered');
  expect(listed()).toEqual(['1.2', '2.2']);

  await tap('Compliant, item 1.2', 'radio');
  expect(listed()).toEqual(['1.2', '2.2']);
  await tap(/^Item 1\.2/);
  await tap('Next item');
  await question('Is mechanic 2 trained?');
});

test('the rest of a section is marked not applicable with one reason', async () => {
  const me = await renderApp({
    standIn: await seededStandIn({ itemCount: 6 }),
    prepare: (lead) => answer(lead, 1, { result: 'compliant' }),
  });
  await openSection();
  await tap('Rest not applicable');
  await tap('Mark 2 items');
  expect(screen.getByText('Give the reason why these items do not apply.')).toBeVisible();
  await type('Reason', 'No tools are held here');
  await tap('Mark 2 items');

  expect(screen.getByText('3 of 6 done')).toBeVisible();
  expect(screen.getByRole('radio', { name: 'Compliant, item 1.1' })).toBeChecked();
  expect(screen.getByRole('radio', { name: 'Not applicable, item 1.3' })).toBeChecked();
  expect(await stored(me, 2)).toMatchObject({ result: 'na', comment: 'No tools are held here' });
  expect(await stored(me, 4)).toBeUndefined();
});

test("a colleague's answers appear as they sync, and are counted once", async () => {
  const me = await renderApp();
  const member = await auditor(me.standIn, 'member');
  await openSection();
  await tap('Compliant, item 1.1', 'radio');
  await answer(member, 1, { result: 'compliant' });
  await answer(member, 2, { result: 'observation' });
  await member.engine.sync();
  await settle(() => me.engine.sync());
  expect(screen.getByRole('radio', { name: 'Observation, item 1.2' })).toBeChecked();
  expect(screen.getByText('2 of 4 done')).toBeVisible();
});
