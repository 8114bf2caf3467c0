import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { organisationChoice } from '../../../application/organisations.ts';
import { Icon } from '../../../components/Icon.tsx';
import { Tappable } from '../../../components/Tappable.tsx';
import { Text } from '../../../components/Text.tsx';
import { useOrganisation } from '../../../hooks/services.ts';
import { useLive } from '../../../hooks/useLive.ts';
import { space, TARGET } from '../../../theme/metrics.ts';
import type { Navigation } from '../../routes.ts';

export function OrganisationLine(): ReactElement {
  const navigation = useNavigation<Navigation>();
  const { name } = useOrganisation();
  const canSwitch = (useLive(organisationChoice).value?.organisations.length ?? 0) > 1;
  const words = (
    <Text
      variant="strong"
      tone={canSwitch ? 'accent' : 'quiet'}
      numberOfLines={1}
      style={styles.name}
    >
      {name}
    </Text>
  );
  return canSwitch ? (
    <Tappable
      aria-label={`${name}. Switch organisation`}
      onPress={() => navigation.navigate('SwitchOrganisation')}
      style={styles.line}
    >
      {words}
      <Icon name="chevron-down" size={20} tone="accent" />
    </Tappable>
  ) : (
    <View style={styles.line}>{words}</View>
  );
}

const styles = StyleSheet.create({
  line: {
    minHeight: TARGET,
    maxWidth: '100%',
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
  },
  name: { flexShrink: 1 },
});
