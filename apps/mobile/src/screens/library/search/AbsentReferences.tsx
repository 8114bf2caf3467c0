import type { Citation, Standard } from '@audit/contracts';
import type { ReactElement } from 'react';

import { Button } from '../../../components/Button.tsx';
import { Card } from '../../../components/Card.tsx';
import { ListRow } from '../../../components/ListRow.tsx';

type Props = Readonly<{
  citations: readonly Citation[];
  standards: readonly Standard[];
  onCite?: (citation: Citation) => unknown;
}>;

/** What the query means as a reference whose text the device lacks. */
export function AbsentReferences({ citations, standards, onCite }: Props): ReactElement {
  return (
    <Card flush>
      {citations.map((citation) => {
        const code = standards.find(({ id }) => id === citation.standardId)?.code;
        return (
          <ListRow
            key={`${citation.standardId} ${citation.reference}`}
            title={citation.reference}
            detail={`${code} · Not on this device`}
            trailing={
              onCite && (
                <Button
                  variant="tonal"
                  icon="format-quote-close"
                  label="Cite"
                  spokenLabel={`Cite ${citation.reference} under ${code}`}
                  onPress={() => onCite(citation)}
                />
              )
            }
          />
        );
      })}
    </Card>
  );
}
