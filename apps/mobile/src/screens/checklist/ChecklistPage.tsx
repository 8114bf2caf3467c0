import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactElement, ReactNode } from 'react';

import { messageOf } from '../../application/messages.ts';
import { Page } from '../../components/Page.tsx';
import { ErrorState } from '../../components/States.tsx';
import { useAnswered, useChecklist, useFeed } from './checklistScope.ts';

/** What stays the same one by one and as a list. */
export type Frame = Readonly<{ total: number; actions: ReactNode; toolbar: ReactNode }>;

type Props = Frame &
  Pick<ComponentProps<typeof Page>, 'children' | 'bare' | 'footer' | 'scrollRef'>;

/** It is handed its content ready made, so that a new count renders none of it again. */
export function ChecklistPage({ total, children, ...page }: Props): ReactElement {
  const navigation = useNavigation();
  const { feed } = useChecklist();
  const answered = useAnswered();
  const error = useFeed((current) => current.error());
  // With longer figures, the last word would not fit beside the actions on a small phone.
  const figures = `${answered} of ${total}${total < 100 ? ' done' : ''}`;
  const subtitle = answered === undefined ? ' ' : figures;
  return (
    <Page {...page} title="Checklist" subtitle={subtitle} onBack={navigation.goBack}>
      {error ? <ErrorState message={messageOf(error)} onRetry={feed.reload} /> : children}
    </Page>
  );
}
