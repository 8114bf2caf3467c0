import { answerId, type Answer, type AnswerPayload, type AnswerVersion } from '@audit/contracts';

import { byLastWriter, clampedTime, replaces } from './lastWriter.ts';
import { photoFieldsOf } from './photoFields.ts';
import { answerErrors, refuseErrors } from './validation.ts';

const HISTORY_CARRIED = 20;

/** The record that a payload stands for, before it meets any other version. */
export function answerFromPayload(payload: AnswerPayload, authorId: string, now: string): Answer {
  const answer: Answer = {
    id: answerId(payload.auditId, payload.itemId),
    auditId: payload.auditId,
    itemId: payload.itemId,
    result: payload.result,
    comment: payload.comment ?? '',
    ...photoFieldsOf(payload),
    authorId,
    updatedAt: clampedTime(payload.updatedAt, now),
    rev: 0,
  };
  refuseErrors(answerErrors(answer));
  return answer;
}

export function versionOf(answer: Answer, writer: string): AnswerVersion {
  const { result, comment, authorId, updatedAt, rev } = answer;
  return { result, comment, ...photoFieldsOf(answer), authorId, updatedAt, rev, writer };
}

/**
 * Last writer wins, and no version is dropped: one that the incoming writer had not seen stays in
 * `concurrent`, and the others move to `history`. `current.writer` made the stored record's last rev.
 */
export function mergeAnswer(
  current: Readonly<{ record: Answer; writer: string }> | null,
  incoming: Readonly<{ record: Answer; writer: string; baseRev: number }>,
): Answer {
  if (!current) return { ...incoming.record, rev: 1 };
  const rev = current.record.rev + 1;
  const standing = current.record.concurrent ?? [versionOf(current.record, current.writer)];
  const arrived = { ...versionOf(incoming.record, incoming.writer), rev };
  // A clock that went back must not rank a device's later change below its earlier one.
  const own = standing.find((version) => version.writer === arrived.writer);
  if (own && own.updatedAt > arrived.updatedAt) arrived.updatedAt = own.updatedAt;

  const wasSeen = (version: AnswerVersion): boolean =>
    version === own || version.rev <= incoming.baseRev;
  const outranked = standing.filter(
    (version) => wasSeen(version) && replaces(arrived, version, incoming.baseRev),
  );
  const live = [arrived, ...standing.filter((version) => !outranked.includes(version))];
  const [winner = arrived] = live.sort(byLastWriter);
  const history = [...outranked, ...(current.record.history ?? [])].slice(0, HISTORY_CARRIED);
  const { id, auditId, itemId } = current.record;
  const { writer: _writer, ...content } = winner;
  return {
    id,
    auditId,
    itemId,
    ...content,
    rev,
    ...(live.length > 1 && { concurrent: live }),
    ...(history.length > 0 && { history }),
  };
}

type AnswerContent = Pick<Answer, 'result' | 'comment' | 'photoIds'>;

export function sameAnswer(a: AnswerContent, b: AnswerContent): boolean {
  return a.result === b.result && a.comment === b.comment && `${a.photoIds}` === `${b.photoIds}`;
}

/** Versions that were made without sight of the standing answer and say something else. */
export function differingVersions(answer: Answer): AnswerVersion[] {
  return answer.concurrent?.filter((version) => !sameAnswer(version, answer)) ?? [];
}
