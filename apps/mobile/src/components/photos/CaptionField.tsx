import { LIMITS } from '@audit/contracts';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';

import { TextField } from '../TextField.tsx';
import { useReportFailure } from '../Toast.tsx';

const PAUSE_MS = 400;

type Props = Readonly<{ caption: string; onCaption(caption: string): unknown }>;

/** Hands the caption over when typing pauses, and when the field goes away. */
export function CaptionField({ caption, onCaption }: Props): ReactElement {
  const reportFailure = useReportFailure();
  const [typed, setTyped] = useState(caption);
  const handedOver = useRef(caption);
  const kept = [...typed].slice(0, LIMITS.caption).join('');

  const handOver = useEffectEvent(() => {
    if (kept === handedOver.current) return;
    handedOver.current = kept;
    Promise.resolve(onCaption(kept)).catch(reportFailure);
  });
  useEffect(() => {
    const timer = setTimeout(() => handOver(), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [kept]);
  useEffect(() => () => handOver(), []);

  return (
    <TextField
      label="Caption"
      placeholder="What does it show?"
      enterKeyHint="done"
      limit={LIMITS.caption}
      error={kept === typed ? null : `Only the first ${LIMITS.caption} characters are kept.`}
      value={typed}
      onChangeText={setTyped}
    />
  );
}
