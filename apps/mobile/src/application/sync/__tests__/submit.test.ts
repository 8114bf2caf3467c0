import { seededStandIn } from '@audit/server/test-utils';
import { execFileSync } from 'node:child_process';

import { auditor } from '../../../test-utils/auditor.ts';
import { fakePhone } from '../../../test-utils/fakePhone.ts';
import {
  answer,
  answerAllAndClose,
  shownFinding,
  takePhotos,
  writeFinding,
} from '../../../test-utils/shortcuts.ts';
import { setPreferences } from '../../preferences.ts';
import { seenCursor, submitAudit, syncForSubmit } from '../submit.ts';

const DAY = 24 * 60 * 60_000;

test('a submit is refused when a teammate’s work came after what the lead confirmed', async () => {
  const standIn = await seededStandIn();
  const [lead, member] = [await auditor(standIn, 'lead'), await auditor(standIn, 'member')];
  const confirm = async () => {
    await syncForSubmit(lead, 'hangar');
    return { seen: await lead.store.read((db) => seenCursor(db, 'hangar')) };
  };
  await answerAllAndClose(lead);
  const confirmed = await confirm();
  await writeFinding(member);
  await member.engine.sync();

  await expect(submitAudit(lead, 'hangar', confirmed)).rejects.toMatchObject({
    code: 'changed_since',
  });
  expect((await submitAudit(lead, 'hangar', await confirm())).findings).toHaveLength(1);
});

test('a photo that is still on a teammate’s phone is named, and can be gone without', async () => {
  const standIn = await seededStandIn();
  const [lead, member] = [await auditor(standIn, 'lead'), await auditor(standIn, 'member')];
  await answerAllAndClose(lead);
  await lead.engine.sync();
  await setPreferences(member, { photoUploads: 'paused' });
  const photoIds = await takePhotos(member, 1);
  await answer(member, 1, { photoIds });
  await member.engine.sync();

  await expect(submitAudit(lead, 'hangar', {})).rejects.toMatchObject({ extra: { photoIds } });
  await submitAudit(lead, 'hangar', { withoutPhotoIds: photoIds });
  expect(await standIn.records('audit', 'hangar')).toMatchObject([{ state: 'submitted' }]);
});

/** A process has one time zone, so another one is asked what a phone there would pick and show. */
function inZone(TZ: string, moment: string, day: string) {
  const code = `import { dueDateError, formatDay, localDay } from '@audit/domain';
    const today = localDay(Date.parse('${moment}'));
    const refusal = dueDateError('${day}', today) ?? null;
    console.log(JSON.stringify({ today, refusal, shown: formatDay('${day}') }));`;
  const options = { cwd: __dirname, env: { ...process.env, TZ }, encoding: 'utf8' } as const;
  return JSON.parse(execFileSync(process.execPath, ['--input-type=module', '-e', code], options));
}

test.each([
  ['Pacific/Tongatapu', '2027-03-10T00:15:00+13:00'],
  ['Pacific/Pago_Pago', '2027-03-10T23:45:00-11:00'],
])('today, picked in %s at %s, is the same day three days later', async (zone, moment) => {
  const picked = inZone(zone, moment, '2027-03-10');
  expect(picked).toEqual({ today: '2027-03-10', refusal: null, shown: '10 Mar 2027' });
  let now = Date.parse(moment);
  const standIn = await seededStandIn({ now: () => now });
  const lead = await auditor(standIn, 'lead', { phone: fakePhone({ now }) });
  await writeFinding(lead, { proposedDue: picked.today });

  lead.phone.clock.jumpTo((now += 3 * DAY));
  await writeFinding(lead, { title: 'Edited after it fell due' });
  await answerAllAndClose(lead);
  await syncForSubmit(lead, 'hangar');
  await submitAudit(lead, 'hangar', {});

  expect((await shownFinding(await auditor(standIn, 'member')))?.record).toMatchObject({
    proposedDue: '2027-03-10',
    state: 'in_workflow',
  });
});
