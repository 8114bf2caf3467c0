import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useRef, useState, type ReactElement } from 'react';

import { ConfirmSheet } from '../../../components/Sheet.tsx';
import { useToast } from '../../../components/Toast.tsx';
import type { FormDraft } from '../../../hooks/useFormDraft.ts';

type Leaving = Readonly<{ allow(): void; sheet: ReactElement }>;

/** Leaving says where unsaved work waits, and asks first only when it could not be put on disk. */
export function useLeaving({
  unsaved,
  failure,
}: Pick<FormDraft<unknown>, 'unsaved' | 'failure'>): Leaving {
  const navigation = useNavigation();
  const toast = useToast();
  const allowed = useRef(false);
  const [held, setHeld] = useState<NavigationAction | null>(null);

  usePreventRemove(Boolean(failure), ({ data: { action } }) =>
    allowed.current ? navigation.dispatch(action) : setHeld(action),
  );

  useEffect(() => {
    if (!unsaved || failure) return undefined;
    return navigation.addListener('beforeRemove', () => {
      if (!allowed.current) toast({ message: 'Not saved yet. Kept under Findings.' });
    });
  }, [failure, navigation, toast, unsaved]);

  const sheet = (
    <ConfirmSheet
      visible={held !== null}
      title="Leave and lose your latest changes?"
      message="They could not be stored on this device."
      tone="danger"
      confirmLabel="Leave"
      cancelLabel="Stay"
      onConfirm={() => held && navigation.dispatch(held)}
      onClose={() => setHeld(null)}
    />
  );
  return { allow: () => void (allowed.current = true), sheet };
}
