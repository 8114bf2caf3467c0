import { useNavigation } from '@react-navigation/native';
import { useEffect, useMemo, useRef } from 'react';

import { useToast } from '../../components/Toast.tsx';

type UndoOffer = Readonly<{
  offerUndo(message: string, undo: () => unknown): void;
  withdrawUndo(): void;
}>;

/** Undo is for a slip of the thumb, so it does not follow the auditor to other screens. */
export function useUndoOffer(): UndoOffer {
  const navigation = useNavigation();
  const toast = useToast();
  const isOffered = useRef(false);

  const offer = useMemo<UndoOffer>(
    () => ({
      offerUndo(message, undo) {
        isOffered.current = true;
        toast({ message, action: { label: 'Undo', onPress: undo } });
      },
      withdrawUndo() {
        if (isOffered.current) toast(null);
        isOffered.current = false;
      },
    }),
    [toast],
  );

  useEffect(() => navigation.addListener('blur', offer.withdrawUndo), [navigation, offer]);
  useEffect(() => offer.withdrawUndo, [offer]);
  return offer;
}
