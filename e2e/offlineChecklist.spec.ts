import { answerAndMoveOn, download, MAINTENANCE, openAudit, realAudit } from './support/audits.ts';
import { expect, hasSamples, shown, syncNow, tap, test } from './support/journey.ts';

const READING = hasSamples
  ? {
      atItem: 8,
      reference: '14 CFR 145.109(b)',
      words: 'are calibrated to a standard acceptable to the FAA',
    }
  : { atItem: 1, reference: 'MOE 1.1(a)(1)', words: /lux/ };

test('a checklist answered offline reaches a teammate, through a server restart', async ({
  site,
  signIn,
}) => {
  const { title, itemCount } = await realAudit(site);
  const lead = await signIn('lead@example.com', MAINTENANCE);
  await download(lead, title);
  await lead.context().setOffline(true);

  await tap(lead, 'Start');
  for (let item = 1; item <= itemCount; item += 1) {
    if (item === READING.atItem) {
      await tap(lead, READING.reference, 'link');
      await expect(shown(lead, READING.words)).toBeInViewport();
      await tap(lead, 'Back');
      await lead.getByLabel('Comment').fill('Five tools sampled, all in date.');
    }
    await answerAndMoveOn(lead, item, itemCount, item % 10 === 0 ? 'Not applicable' : 'Compliant');
  }
  await expect(
    lead.getByRole('button', { name: `Sync centre: ${itemCount} to send` }),
  ).toBeVisible();

  await lead.context().setOffline(false);
  await syncNow(lead);
  await site.restart();

  const member = await signIn('member@example.com', MAINTENANCE);
  await download(member, title);
  await expect(shown(member, `${itemCount} of ${itemCount} answered`)).toBeVisible();
  await tap(member, hasSamples ? /^Tools and data/ : /^Facilities/);
  await expect(shown(member, 'Five tools sampled, all in date.')).toBeVisible();
});

test('answers that were never sent outlast a reload, and a second tab is turned away', async ({
  site,
  signIn,
}) => {
  const { title, itemCount } = await realAudit(site);
  const lead = await signIn('lead@example.com', MAINTENANCE);
  await lead.context().route('**/sync/push', (route) => route.abort());
  await openAudit(lead, title);
  await tap(lead, 'Start');
  for (const item of [1, 2]) await answerAndMoveOn(lead, item, itemCount);

  await lead.reload();
  await expect(lead.getByRole('button', { name: 'Sync centre: 2 to send' })).toBeVisible();
  await expect(shown(lead, /Item 1\.3|Resume at item 1\.3/)).toBeVisible();

  const second = await lead.context().newPage();
  await second.goto(site.url);
  await expect(shown(second, /another tab/)).toBeVisible();
});
