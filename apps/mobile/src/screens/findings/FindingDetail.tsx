import { findingFacts } from '@audit/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ListedFinding } from '../../application/findings/auditFindings.ts';
import { Card } from '../../components/Card.tsx';
import { Field } from '../../components/Field.tsx';
import { Text } from '../../components/Text.tsx';
import { space } from '../../theme/metrics.ts';
import { PhotoField } from '../photos/PhotoField.tsx';
import type { Navigation } from '../routes.ts';
import { ConflictNotice } from './ConflictNotice.tsx';
import { FindingTags } from './FindingTags.tsx';
import { Passage } from './Passage.tsx';
import { ReferenceLink } from './ReferenceLink.tsx';

function Part({ label, text }: Readonly<{ label: string; text: string }>): ReactElement {
  return (
    <Field label={label}>
      {text.trim() ? <Text selectable>{text}</Text> : <Text tone="quiet">None written</Text>}
    </Field>
  );
}

/** A finding as it reads: requirement, evidence, photos and statement together. */
export function FindingDetail({ listed }: Readonly<{ listed: ListedFinding }>): ReactElement {
  const navigation = useNavigation<Navigation>();
  const { finding } = listed;
  const { auditId, citations, requirement } = finding;
  return (
    <>
      <View style={styles.head}>
        <Text role="heading" aria-level={2} variant="title" selectable>
          {finding.title}
        </Text>
        <FindingTags listed={listed} />
      </View>
      <ConflictNotice listed={listed} />
      {citations.length > 0 || requirement ? (
        <Field label="Requirement">
          <Card style={citations.length > 0 && styles.cited}>
            <View style={styles.references}>
              {citations.map(({ regulationId, paragraph, reference }, index) => (
                <ReferenceLink
                  key={index}
                  reference={reference}
                  onPress={
                    regulationId === null
                      ? null
                      : () =>
                          navigation.navigate('Regulation', { regulationId, paragraph, auditId })
                  }
                />
              ))}
            </View>
            <Passage text={requirement || 'Text not loaded'} />
          </Card>
        </Field>
      ) : (
        <Part label="Requirement" text="" />
      )}
      <Part label="Evidence" text={finding.evidence} />
      <PhotoField auditId={auditId} photos={finding} />
      <Part label="Statement" text={finding.description} />
      <Card>
        {findingFacts(listed).map(([name, value]) => (
          <View key={name} style={styles.fact}>
            <Text variant="small" tone="quiet" style={styles.name}>
              {name}
            </Text>
            <Text variant="label" selectable style={styles.value}>
              {value}
            </Text>
          </View>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  head: { gap: space.sm },
  cited: { paddingTop: space.xs, gap: 0 },
  references: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.lg },
  fact: { flexDirection: 'row', gap: space.md },
  name: { flex: 2 },
  value: { flex: 3 },
});
