import { screen } from '@testing-library/react-native';

import { answerItem } from '../../../application/fieldwork/answers.ts';
import { saveFinding } from '../../../application/fieldwork/findings.ts';
import { keepPhoto } from '../../../application/fieldwork/photos.ts';
import { auditor } from '../../../test-utils/auditor.ts';
import { raiseFinding } from '../../../test-utils/doneWork.ts';
import { renderApp, settle, tap, type } from '../../../test-utils/renderApp.tsx';
import {
  beginFinding,
  findingsOn,
  openChecklist,
  openFindings,
  phoneOn,
  pickDay,
  valueOf,
} from './steps.ts';

const CALIBRATION =
  '(b) Test equipment is calibrated:\n(1) at the interval that its maker sets; and\n(2) after every repair.';

test('three taps take a non-compliant answer to a complete draft, offline', async () => {
  const me = await renderApp({
    offline: true,
    phone: phoneOn('2027-01-31'),
    prepare: async (lead) => {
      const photo = await keepPhoto(lead, 'hangar', { uri: 'wrench' });
      const change = { comment: 'Wrench 17 was due in May.', photoIds: [photo.id] };
      await answerItem(lead, { auditId: 'hangar', itemId: 'item-1', change });
    },
  });
  await openChecklist();

  await tap('Non-compliant', 'radio');
  expect(valueOf('Title')).toBe('Not met: Is tool 1 calibrated?');
  expect(screen.getByText(CALIBRATION)).toBeVisible();
  await tap('Set category to Tooling');
  await tap('Save finding');

  expect(screen.getByText('Finding A1 saved')).toBeVisible();
  expect(await findingsOn(me)).toMatchObject([
    {
      state: 'draft',
      level: 'level2',
      itemId: 'item-1',
      regulationId: 'mro-tools',
      categoryId: 'mro-tooling',
      requirement: CALIBRATION,
      evidence: 'Wrench 17 was due in May.',
      photoIds: [expect.any(String)],
      proposedDue: '2027-04-30',
      authorId: 'lead',
      repeat: false,
    },
  ]);
  await tap('Back');
  await tap(/^Findings/);
  expect(screen.getByRole('button', { name: /^A1/ })).toHaveTextContent(/Level 2.*Draft.*Pending/);
});

test('a title of two characters blocks the save, and a draft needs nothing else', async () => {
  const me = await renderApp();
  await beginFinding();
  await type('Title', 'ab');
  expect(screen.queryByText(/at least 3/)).toBeNull();
  await tap('Save finding');
  expect(screen.getByText('The title needs at least 3 characters.')).toBeVisible();
  expect(await findingsOn(me)).toEqual([]);

  await type('Title', 'abc');
  expect(screen.getByText(/No evidence or photo.*No statement.*No department/s)).toBeVisible();
  await tap('Save finding');
  expect(screen.getByText(/saved. It still needs a category and a regulation/)).toBeVisible();
  expect(await findingsOn(me)).toMatchObject([{ title: 'abc', itemId: null }]);
});

test('text past its limit is counted and kept, and blocks the save until it is cut', async () => {
  const me = await renderApp();
  await beginFinding();
  await type('Title', 'Long story');
  await type('Statement', 'x'.repeat(4001));
  await tap('Save finding');
  expect(screen.getByText('4,001 / 4,000')).toBeVisible();
  expect(screen.getByText(/at most 4,000 characters/)).toBeVisible();
  expect(await findingsOn(me)).toEqual([]);
  await type('Statement', 'x'.repeat(4000));
  await tap('Save finding');
  expect((await findingsOn(me))[0].description).toHaveLength(4000);
});

test('the due date follows the level until a day is chosen, which cannot be past', async () => {
  const me = await renderApp({ phone: phoneOn('2027-01-10') });
  await beginFinding();
  await type('Title', 'Exit blocked');
  const due = () => screen.getByRole('button', { name: /^Proposed due date/ });
  expect(due()).toHaveTextContent(/10 Apr 2027/);
  await tap('Level 1', 'radio');
  expect(due()).toHaveTextContent(/10 Jan 2027/);

  await pickDay('2027-01-09');
  await tap('Save finding');
  expect(screen.getByText('The due date cannot be in the past.')).toBeVisible();
  expect(await findingsOn(me)).toEqual([]);

  await pickDay('2027-02-01');
  expect(screen.getByText('The due date is beyond the period for this level.')).toBeVisible();
  await tap('Level 2', 'radio');
  await tap('Save finding');
  expect(await findingsOn(me)).toMatchObject([{ level: 'level2', proposedDue: '2027-02-01' }]);
});

test('a due date that has since passed is pointed out and blocks nothing', async () => {
  const me = await renderApp({
    prepare: (lead) => raiseFinding(lead, { proposedDue: '2020-05-04' }),
  });
  await openFindings();
  await tap(/^A1/);
  expect(screen.getByText('The due date, 4 May 2020, has passed.')).toBeVisible();
  await type('Evidence', 'Seen again.');
  await tap('Save finding');
  expect(await findingsOn(me)).toMatchObject([
    { evidence: 'Seen again.', proposedDue: '2020-05-04' },
  ]);
});

test('taxonomy is searched, proposed offline, and offered again as a recent choice', async () => {
  const me = await renderApp({ offline: true });
  await beginFinding();
  await type('Title', 'Gauge unlabelled');
  await tap(/^Category:/);
  await type(/^Search, or/, 'tooling CALIB');
  expect(screen.queryByRole('radio', { name: /Competence/ })).toBeNull();
  await tap(/Calibration/, 'radio');
  await tap(/^Responsible department:/);
  await type(/^Search, or/, 'Paint shop');
  await tap('Propose as a new department');
  expect(screen.getByText('Tooling › Calibration')).toBeVisible();
  expect(screen.getByText('Paint shop (proposed)')).toBeVisible();
  await tap('Corrected on the spot', 'switch');
  await tap('Save finding');

  await tap('Raise a finding');
  expect(screen.getAllByRole('button', { name: /^Set category/ })[0]).toHaveTextContent(
    'Calibration',
  );
  expect(screen.getByRole('button', { name: 'Set department to Paint shop' })).toBeVisible();

  await settle(() => (me.phone.setNetwork({ online: true }), me.engine.sync()));
  const proposed = (await me.standIn.records('taxonomy')).find((node) => node.proposed);
  expect(proposed).toMatchObject({ label: 'Paint shop', kind: 'department' });
  expect(await me.standIn.records('finding')).toMatchObject([
    { departmentId: proposed?.id, correctedOnSpot: true },
  ]);
});

test('the first citation words the level, and the earliest period is proposed', async () => {
  const me = await renderApp({ offline: true, phone: phoneOn('2027-01-10') });
  await openChecklist();
  await tap('Non-compliant', 'radio');
  await tap('Cite another regulation');
  await type('Search regulations', 'SOLAS III/19');
  await tap(/^Cite .*III\/19 under SOLAS/);
  expect(screen.getByRole('radio', { name: 'Level 2' })).toBeChecked();
  expect(screen.getByText('24 Jan 2027')).toBeVisible();
  await type('Requirement text', 'Drills are held monthly.');

  await tap('Remove MOE 2.5(b)');
  expect(screen.getByRole('radio', { name: 'Deficiency' })).toBeChecked();
  await tap('Set category to Competence');
  await tap('Save finding');
  expect(screen.getByText('Finding A1 saved')).toBeVisible();
  expect(await findingsOn(me)).toMatchObject([
    {
      regulationId: null,
      citations: [{ standardId: 'SOLAS' }],
      requirement: 'Drills are held monthly.',
    },
  ]);
});

test('a citation is narrowed to a paragraph from its own text', async () => {
  const me = await renderApp({ offline: true });
  await openChecklist();
  await tap('Non-compliant', 'radio');
  await tap('MOE 2.5(b)', 'link');
  await tap('Choose paragraph (b)(2)');
  await tap('Cite this paragraph');
  await tap('Save finding');
  expect(await findingsOn(me)).toMatchObject([
    {
      citations: [{ reference: 'MOE 2.5(b)(2)' }],
      requirement: '(b) Test equipment is calibrated:\n(2) after every repair.',
    },
  ]);
});

describe('while a teammate changes the finding that is open', () => {
  async function race() {
    const me = await renderApp({
      prepare: (lead) => raiseFinding(lead).then(() => lead.engine.sync()),
    });
    const member = await auditor(me.standIn, 'member');
    await openFindings();
    await tap(/^A1/);
    const [{ rev, ...theirs }] = await findingsOn(member);
    const content = { ...theirs, title: 'Their title' };
    await saveFinding(member, { id: 'f1', auditId: 'hangar', content, seenRev: rev });
    await member.engine.sync();
    await settle(() => me.engine.sync());
    return me;
  }

  test('saving without a change leaves their version alone', async () => {
    const me = await race();
    await tap('Save finding');
    await settle(() => me.engine.sync());
    expect(screen.getByRole('button', { name: /^A1/ })).toHaveTextContent(/Their title.*Synced/);
  });

  test('saving a change is a conflict and overwrites nothing', async () => {
    const me = await race();
    await type('Title', 'My title');
    await tap('Save finding');
    await settle(() => me.engine.sync());
    expect(await me.standIn.records('finding')).toMatchObject([{ title: 'Their title' }]);
    await tap(/^A1.*Conflict/);
    await tap('Compare both versions');
    await tap('Keep server');
    expect(await findingsOn(me)).toMatchObject([{ title: 'Their title' }]);
    expect(valueOf('Title')).toBe('Their title');
  });
});
