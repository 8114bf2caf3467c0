import { useRef, useState } from 'react';

import { discardDraft, keepDraft, type Draft } from '../application/fieldwork/drafts.ts';
import { useWorkspace } from './services.ts';

export type FormDraft<Body> = Readonly<{
  value: Body;
  /** Something is entered that is not saved. */
  unsaved: boolean;
  /** Why the latest change is only on screen and would not outlive the app. */
  failure: unknown;
  change(fields: Partial<Body> | ((current: Body) => Partial<Body>)): void;
  /** Runs the use case that stores the record and removes its draft. If that fails, all stays. */
  save<Saved>(store: (value: Body) => Promise<Saved>): Promise<Saved>;
  discard(): Promise<void>;
}>;

/**
 * A form's state, put on disk after every change so that it outlives the screen and the app.
 * `opened` is the stored draft if there is one (`resumed`), or else what the form starts with.
 */
export function useFormDraft<Body extends object>(
  opened: Draft<Body>,
  resumed: boolean,
): FormDraft<Body> {
  const workspace = useWorkspace();
  const [value, setValue] = useState(opened.body);
  const [unsaved, setUnsaved] = useState(resumed);
  const [failure, setFailure] = useState<unknown>();
  const form = useRef({ draft: opened, waiting: false, ended: false });

  function keep(): void {
    const state = form.current;
    if (state.waiting) return;
    state.waiting = true;
    keepDraft(workspace, () => {
      state.waiting = false;
      return state.ended ? null : state.draft;
    }).then(
      () => setFailure(undefined),
      (error: unknown) => {
        state.waiting = false;
        setFailure(error);
      },
    );
  }

  const change: FormDraft<Body>['change'] = (fields) => {
    const { draft } = form.current;
    const body = { ...draft.body, ...(typeof fields === 'function' ? fields(draft.body) : fields) };
    form.current.draft = { ...draft, body };
    setValue(body);
    setUnsaved(true);
    keep();
  };

  // A keystroke that lands after the end must not bring the draft back.
  async function end<Result>(work: (body: Body) => Promise<Result>): Promise<Result> {
    form.current.ended = true;
    try {
      return await work(form.current.draft.body);
    } catch (error) {
      form.current.ended = false;
      if (unsaved) keep();
      throw error;
    }
  }

  const discard = (): Promise<void> => end(() => discardDraft(workspace, opened.id));
  return { value, unsaved, failure, change, save: end, discard };
}
