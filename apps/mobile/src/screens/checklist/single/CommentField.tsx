import { answerId, LIMITS, Refusal } from '@audit/contracts';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { saveComment, unsavedComment } from '../../../application/checklist/comments.ts';
import type { ItemView } from '../../../application/checklist/itemViews.ts';
import { messageOf } from '../../../application/messages.ts';
import { Button } from '../../../components/Button.tsx';
import { TextField } from '../../../components/TextField.tsx';
import { useToast } from '../../../components/Toast.tsx';
import { useWorkspace } from '../../../hooks/services.ts';
import { useChecklist } from '../checklistScope.ts';

export function CommentField({ view }: Readonly<{ view: ItemView }>): ReactElement {
  const workspace = useWorkspace();
  const toast = useToast();
  const { auditId, feed } = useChecklist();
  const { item, answer } = view;
  const id = answerId(auditId, item.id);
  const [failure, setFailure] = useState(() => unsavedComment(workspace, id) ?? null);
  // While the auditor types, the field is theirs: neither a slow save nor a sync may rewrite it.
  const [typed, setTyped] = useState(failure?.text ?? null);
  const seenRev = useRef<number | null>(null);

  async function save(text: string): Promise<boolean> {
    seenRev.current ??= answer?.rev ?? 0;
    const edit = { auditId, itemId: item.id, text, seenRev: seenRev.current };
    const refused = await saveComment(workspace, edit);
    setFailure(refused);
    return refused === null;
  }

  async function letGo(): Promise<void> {
    await feed.caughtUp();
    if (unsavedComment(workspace, id)) return;
    seenRev.current = null;
    setTyped((current) => (current === typed ? null : current));
  }

  const leave = useEffectEvent(async () => {
    await feed.caughtUp();
    const kept = unsavedComment(workspace, id);
    if (!kept || (await save(kept.text))) return;
    const message = `The comment on item ${item.number} is not saved. Go back to it before you close the app.`;
    toast({ message, isError: true });
  });
  useEffect(() => () => void leave(), []);

  const isInvalid = failure?.error instanceof Refusal && failure.error.code === 'invalid';
  return (
    <View>
      <TextField
        label="Comment"
        placeholder="What you saw, sampled or were told"
        multiline
        limit={LIMITS.comment}
        value={typed ?? answer?.comment ?? ''}
        error={failure && `Not saved. ${messageOf(failure.error)}`}
        onChangeText={(text) => {
          setTyped(text);
          void save(text);
        }}
        onBlur={() => void letGo()}
      />
      {failure && !isInvalid && (
        <Button variant="text" label="Try saving again" onPress={() => save(failure.text)} />
      )}
    </View>
  );
}
