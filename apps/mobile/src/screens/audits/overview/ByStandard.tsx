import { counted } from '@audit/domain';
import type { ReactNode } from 'react';

import type { AuditOverview } from '../../../application/audits/overview.ts';
import { Card } from '../../../components/Card.tsx';
import { Section } from '../../../components/Section.tsx';
import { ProgressRow } from '../../checklist/ProgressRow.tsx';

export function ByStandard({ overview }: Readonly<{ overview: AuditOverview }>): ReactNode {
  const { byStandard } = overview;
  return (
    byStandard.length > 0 && (
      <Section title="By standard">
        <Card flush>
          {byStandard.map((standard) => (
            <ProgressRow
              key={standard.standardId}
              title={standard.code}
              detail={
                standard.findings === 0 ? 'No findings' : counted(standard.findings, 'finding')
              }
              progress={standard}
            />
          ))}
        </Card>
      </Section>
    )
  );
}
