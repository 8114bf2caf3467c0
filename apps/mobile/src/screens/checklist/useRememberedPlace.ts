import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';

import { rememberPlace } from '../../application/checklist/stoppingPlace.ts';
import { useWorkspace } from '../../hooks/services.ts';
import { useChecklist } from './checklistScope.ts';

type RememberedPlace = Readonly<{
  /** For a list, where an answer moves the auditor on without a render. */
  workedAt(position: number): void;
  lastWorkedAt(): number;
}>;

export function useRememberedPlace(position: number, asList: boolean): RememberedPlace {
  const workspace = useWorkspace();
  const navigation = useNavigation();
  const { auditId, readOnlyBecause } = useChecklist();
  const last = useRef(position);

  const save = useCallback(
    (open: boolean) => {
      if (readOnlyBecause) return;
      const place = { auditId, position: last.current, asList, open };
      // A bookmark is not the auditor's work: on a full disk, the next answer is what reports it.
      rememberPlace(workspace, place).catch(() => undefined);
    },
    [asList, auditId, readOnlyBecause, workspace],
  );

  useEffect(() => navigation.addListener('beforeRemove', () => save(false)), [navigation, save]);

  const workedAt = useCallback(
    (at: number) => {
      last.current = at;
      save(true);
    },
    [save],
  );
  useEffect(() => workedAt(position), [position, workedAt]);
  useEffect(() => navigation.addListener('focus', () => save(true)), [navigation, save]);

  return { workedAt, lastWorkedAt: () => last.current };
}
