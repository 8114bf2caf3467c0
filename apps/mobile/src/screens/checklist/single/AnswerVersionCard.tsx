import type { AnswerVersion } from '@audit/contracts';
import { formatTime } from '@audit/domain';
import type { ReactElement, ReactNode } from 'react';

import { Card } from '../../../components/Card.tsx';
import { Tag } from '../../../components/Tag.tsx';
import { Text } from '../../../components/Text.tsx';
import { PhotoField } from '../../photos/PhotoField.tsx';
import { useChecklist } from '../checklistScope.ts';
import { resultLook } from '../itemLooks.ts';

type Props = Readonly<{ version: Omit<AnswerVersion, 'writer'>; children?: ReactNode }>;

export function AnswerVersionCard({ version, children }: Props): ReactElement {
  const { auditId, notes } = useChecklist();
  const { result, comment, authorId, updatedAt } = version;
  return (
    <Card>
      <Tag {...resultLook(result)} />
      {comment ? <Text>{comment}</Text> : null}
      <PhotoField auditId={auditId} photos={version} />
      <Text variant="small" tone="quiet">
        {notes.nameOf(authorId)} · {formatTime(updatedAt)}
      </Text>
      {children}
    </Card>
  );
}
