import { counted, formatTime } from '@audit/domain';
import { useState, type ReactElement } from 'react';

import { lateWork } from '../../../application/audits/lateEntries.ts';
import { Button } from '../../../components/Button.tsx';
import { Card } from '../../../components/Card.tsx';
import { Notice } from '../../../components/Notice.tsx';
import { Sheet } from '../../../components/Sheet.tsx';
import { Text } from '../../../components/Text.tsx';
import { useLive } from '../../../hooks/useLive.ts';
import { PhotoField } from '../../photos/PhotoField.tsx';

export function LateEntries({ auditId }: Readonly<{ auditId: string }>): ReactElement | null {
  const entries = useLive(lateWork, auditId).value ?? [];
  const [reading, setReading] = useState(false);
  const close = (): void => setReading(false);
  if (entries.length === 0) return null;
  return (
    <>
      <Notice
        tone="warning"
        icon="clock-alert-outline"
        title={counted(entries.length, 'late entry', 'late entries')}
        message="Work that arrived after the submit, or from someone no longer on the team. It is not part of the audit."
        action={{ label: 'Read what arrived', onPress: () => setReading(true) }}
      />
      <Sheet visible={reading} title="Late entries" onClose={close}>
        {entries.map(({ id, heading, lines, author, receivedAt, photoIds }) => (
          <Card key={id}>
            <Text variant="strong">{heading}</Text>
            {lines.map((line, index) => (
              <Text key={index} selectable>
                {line}
              </Text>
            ))}
            <PhotoField auditId={auditId} photos={{ photoIds }} />
            <Text variant="small" tone="quiet">
              {author} · {formatTime(receivedAt)}
            </Text>
          </Card>
        ))}
        <Button variant="outlined" label="Done" onPress={close} />
      </Sheet>
    </>
  );
}
