import { screen } from '@testing-library/react-native';

import { amendFinding } from '../../../application/fieldwork/findings.ts';
import { auditor } from '../../../test-utils/auditor.ts';
import { raiseFinding } from '../../../test-utils/doneWork.ts';
import { renderApp, settle, tap, type } from '../../../test-utils/renderApp.tsx';

test('a form left open through a restore does not overwrite a version that it never showed', async () => {
  const app = await renderApp({ prepare: (me) => raiseFinding(me).then(() => me.engine.sync()) });
  const { standIn } = app;
  const [member, colleague] = [await auditor(standIn, 'member'), await auditor(standIn, 'member')];
  const backup = await standIn.snapshot();
  await amendFinding(member, 'f1', () => ({ evidence: 'Lost with its phone' }));
  await member.engine.sync();
  await settle(app.engine.sync);
  await tap(/Hangar audit/);
  await tap(/^Findings/);
  await tap(/^A1 · /);

  // The restored server gives the rev that the form opened on to another version.
  await standIn.restore(backup);
  await colleague.engine.sync();
  await amendFinding(colleague, 'f1', () => ({ description: 'Written after the restore' }));
  await colleague.engine.sync();
  await settle(app.engine.sync);
  await type('Title', 'Typed after the restore');
  await tap('Save finding');
  await settle(app.engine.sync);

  expect(screen.queryByLabelText('Title')).toBeNull();
  expect(await standIn.records('finding')).toMatchObject([
    { description: 'Written after the restore' },
  ]);
});
