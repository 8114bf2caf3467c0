import type { ReactElement } from 'react';

import type { ListedFinding } from '../../application/findings/auditFindings.ts';
import { FINDING_STATE_LOOKS, LEVEL_LOOKS } from '../../components/looks.ts';
import { Row } from '../../components/Row.tsx';
import { SyncTag } from '../../components/SyncTag.tsx';
import { Tag } from '../../components/Tag.tsx';

export function FindingTags({ listed }: Readonly<{ listed: ListedFinding }>): ReactElement {
  const { finding, level, sync } = listed;
  return (
    <Row wrap>
      {finding.level && level && <Tag {...LEVEL_LOOKS[finding.level]} label={level} />}
      <Tag {...FINDING_STATE_LOOKS[finding.state]} />
      {finding.repeat && <Tag icon="history" tone="danger" label="Repeat" />}
      <SyncTag state={sync} />
    </Row>
  );
}
