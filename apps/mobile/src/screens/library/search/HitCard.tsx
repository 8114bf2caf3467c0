import type { Citation, Regulation } from '@audit/contracts';
import type { SearchHit } from '@audit/domain';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button.tsx';
import { Card } from '../../../components/Card.tsx';
import { Row } from '../../../components/Row.tsx';
import { Tag } from '../../../components/Tag.tsx';
import { Tappable } from '../../../components/Tappable.tsx';
import { Text } from '../../../components/Text.tsx';
import { space } from '../../../theme/metrics.ts';
import { NO_TEXT } from '../kinds.ts';
import { MarkedText } from '../MarkedText.tsx';
import { placeOfHit, type RegulationPlace } from '../places.ts';

type Props = Readonly<{
  hit: SearchHit<Regulation>;
  query: string;
  /** Its standard and document. */
  source: string;
  onOpen(place: RegulationPlace): void;
  onCite?: (citation: Citation) => unknown;
}>;

export function HitCard({ hit, query, source, onOpen, onCite }: Props): ReactElement {
  const { regulation, by } = hit;
  const preview = useMemo(() => hit.preview(), [hit]);
  const { citation, snippet, marks, titleMarks } = preview;
  return (
    <Card flush>
      <Tappable
        style={styles.words}
        onPress={() => onOpen(placeOfHit(regulation.id, preview, query))}
      >
        {by === 'nearest' && (
          <Tag label="Nearest match" icon="approximately-equal" tone="warning" />
        )}
        <Text variant="strong" tone="accent">
          {citation.reference}
        </Text>
        {regulation.title !== '' && (
          <MarkedText variant="label" text={regulation.title} marks={titleMarks} />
        )}
        {regulation.text ? (
          <MarkedText variant="small" text={snippet} marks={marks} />
        ) : (
          <Tag {...NO_TEXT} plain />
        )}
        {!onCite && <Source source={source} />}
      </Tappable>
      {onCite && (
        <Row style={styles.foot}>
          <View style={styles.fill}>
            <Source source={source} />
          </View>
          <Button
            variant="tonal"
            icon="format-quote-close"
            label="Cite"
            spokenLabel={`Cite ${citation.reference}`}
            onPress={() => onCite(citation)}
          />
        </Row>
      )}
    </Card>
  );
}

function Source({ source }: Pick<Props, 'source'>): ReactElement {
  return (
    <Text variant="small" tone="quiet" numberOfLines={1}>
      {source}
    </Text>
  );
}

const styles = StyleSheet.create({
  words: { gap: space.xs, paddingHorizontal: space.lg, paddingVertical: 10 },
  foot: { paddingHorizontal: space.lg, paddingBottom: space.sm },
  fill: { flex: 1 },
});
