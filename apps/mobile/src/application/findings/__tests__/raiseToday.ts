// Run as a process of its own, because a running one cannot change its time zone.
import { seededStandIn } from '@audit/server/test-utils';
import { localDay } from '@audit/domain';

import { auditor } from '../../../test-utils/auditor.ts';
import { answerItems } from '../../../test-utils/doneWork.ts';
import { fakePhone } from '../../../test-utils/fakePhone.ts';
import { commandAudit } from '../../fieldwork/commands.ts';
import { saveFinding } from '../../fieldwork/findings.ts';
import { submitAudit, syncForSubmit } from '../../sync/submit.ts';
import { contentOf } from '../findingDraft.ts';
import { openFinding } from '../openFinding.ts';

const phone = fakePhone({ now: new Date(process.argv[2]).getTime() });
const standIn = await seededStandIn({ now: phone.clock.now });
const me = await auditor(standIn, 'lead', { phone });
phone.setNetwork({ online: false });

const start = { auditId: 'hangar', itemId: 'item-1', level: 'level1' } as const;
const fresh = { newId: 'f1', today: localDay(phone.clock.now()) };
const { draft } = await me.store.read((db) => openFinding(db, start, fresh));
const content = { ...contentOf(draft.body), categoryId: 'mro-tooling' };
await saveFinding(me, { ...draft, content });
await answerItems(me, [1, 2, 3, 4]);
await commandAudit(me, 'hangar', { action: 'close' });

phone.clock.jumpTo(phone.clock.now() + 3 * 86_400_000);
phone.setNetwork({ online: true });
await syncForSubmit(me, 'hangar');
await submitAudit(me, 'hangar', {});
console.log(JSON.stringify(await standIn.records('finding')));
