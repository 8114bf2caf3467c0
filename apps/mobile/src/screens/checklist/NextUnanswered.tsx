import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Button } from '../../components/Button.tsx';
import type { Navigation } from '../routes.ts';
import { useChecklist, useFeed } from './checklistScope.ts';

type Props = Readonly<{ total: number; onPress(): Promise<void>; style?: StyleProp<ViewStyle> }>;

/** Once nothing is unanswered, it leads on to what is left before the audit can close. */
export function NextUnanswered({ total, onPress, style }: Props): ReactElement {
  const navigation = useNavigation<Navigation>();
  const { auditId } = useChecklist();
  const isDone = useFeed(({ tally }) => tally()?.answered() === total);
  return isDone ? (
    <Button
      icon="check-all"
      label="All answered"
      spokenLabel="All answered. Go to the overview"
      onPress={() => navigation.popTo('AuditOverview', { auditId })}
      style={style}
    />
  ) : (
    <Button variant="outlined" label="Next unanswered" onPress={onPress} style={style} />
  );
}
