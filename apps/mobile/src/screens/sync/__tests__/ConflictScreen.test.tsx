import { screen } from '@testing-library/react-native';

import { amendFinding, deleteFinding } from '../../../application/fieldwork/findings.ts';
import { auditor } from '../../../test-utils/auditor.ts';
import { raiseFinding } from '../../../test-utils/doneWork.ts';
import { renderApp, tap } from '../../../test-utils/renderApp.tsx';

const retitle = (title) => (me) => amendFinding(me, 'f1', () => ({ title }));
const remove = (me) => deleteFinding(me, 'f1');

async function openConflict(mine, theirs) {
  const app = await renderApp({
    async prepare(me, standIn) {
      await raiseFinding(me);
      await me.engine.sync();
      const member = await auditor(standIn, 'member');
      await theirs(member);
      await member.engine.sync();
      await mine(me);
      await me.engine.sync();
    },
  });
  await tap('Sync centre: Conflict');
  await tap('Compare versions');
  return app;
}

test('both versions are shown with only the differing fields marked, and "Keep mine" sends mine', async () => {
  const { standIn } = await openConflict(retitle('My title'), (member) =>
    amendFinding(member, 'f1', () => ({ departmentId: 'mro-stores' })),
  );
  for (const words of ['My title', 'Torque wrench out of calibration', 'Stores', 'Tooling']) {
    expect(screen.getByText(words)).toBeOnTheScreen();
  }
  expect(screen.getAllByText('Differs')).toHaveLength(2);
  await tap('Keep mine');
  expect(await screen.findByText('Nothing waiting to be sent')).toBeOnTheScreen();
  expect(await standIn.records('finding')).toMatchObject([
    { title: 'My title', departmentId: null },
  ]);
});

test.each([
  [
    /^You changed this finding, and someone else deleted it/,
    retitle('My title'),
    remove,
    [{ title: 'My title' }],
  ],
  [/^You deleted this finding/, remove, retitle('Their title'), []],
])(
  'a delete on one side is explained (%s), and "Keep mine" does as it says',
  async (words, mine, theirs, left) => {
    const { standIn } = await openConflict(mine, theirs);
    expect(screen.getByText(words)).toBeOnTheScreen();
    await tap('Keep mine');
    await screen.findByText('Nothing waiting to be sent');
    expect(await standIn.records('finding')).toMatchObject(left);
  },
);
