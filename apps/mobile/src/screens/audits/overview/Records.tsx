import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { AuditOverview } from '../../../application/audits/overview.ts';
import { Card } from '../../../components/Card.tsx';
import { ListRow } from '../../../components/ListRow.tsx';
import { LEVEL_LOOKS } from '../../../components/looks.ts';
import { Tag } from '../../../components/Tag.tsx';
import { space } from '../../../theme/metrics.ts';
import type { Navigation } from '../../routes.ts';
import { ReportRow } from './ReportRow.tsx';

export function Records({ overview }: Readonly<{ overview: AuditOverview }>): ReactElement {
  const navigation = useNavigation<Navigation>();
  const { audit, levels, findingCount, inspectionCount } = overview;
  const auditId = audit.id;
  return (
    <Card flush>
      <ListRow
        icon="flag-outline"
        title="Findings"
        detail={findingCount === 0 ? 'None raised' : `${findingCount} raised`}
        onPress={() => navigation.navigate('Findings', { auditId })}
      >
        {findingCount > 0 && (
          <View style={styles.levels}>
            {levels.map(({ level, word, count }) => (
              <Tag
                key={`${level}/${word}`}
                {...LEVEL_LOOKS[level]}
                {...(count === 0 && { tone: 'neutral' })}
                label={`${count} × ${word}`}
              />
            ))}
          </View>
        )}
      </ListRow>
      <ListRow
        icon="clipboard-search-outline"
        title="Inspections"
        detail={inspectionCount === 0 ? 'None recorded' : `${inspectionCount} recorded`}
        onPress={() => navigation.navigate('Inspections', { auditId })}
      />
      <ReportRow overview={overview} />
    </Card>
  );
}

const styles = StyleSheet.create({
  levels: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: space.xs },
});
