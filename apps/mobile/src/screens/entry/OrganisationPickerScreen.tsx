import type { Organisation } from '@audit/contracts';
import { ORGANISATION_TYPE_WORDS } from '@audit/domain';
import type { ReactElement } from 'react';

import { chooseOrganisation, organisationChoice } from '../../application/organisations.ts';
import { Button } from '../../components/Button.tsx';
import { Card } from '../../components/Card.tsx';
import { Icon, type IconName } from '../../components/Icon.tsx';
import { ListRow } from '../../components/ListRow.tsx';
import { Page } from '../../components/Page.tsx';
import { EmptyState } from '../../components/States.tsx';
import { Text } from '../../components/Text.tsx';
import { useGate, useWorkspace } from '../../hooks/services.ts';
import { useLive } from '../../hooks/useLive.ts';
import type { ScreenProps } from '../routes.ts';
import { Loaded } from '../shared/Loaded.tsx';

const ICONS: Record<Organisation['type'], IconName> = {
  airline: 'airplane',
  airport: 'airport',
  maintenance: 'tools',
  ship_operator: 'ferry',
  other: 'domain',
};

/** It is the first screen until an organisation is chosen, and later the way to switch. */
export function OrganisationPickerScreen({
  navigation,
  route,
}: ScreenProps<'SwitchOrganisation' | 'ChooseOrganisation'>): ReactElement {
  const gate = useGate();
  const workspace = useWorkspace();
  const choice = useLive(organisationChoice);
  const switching = route.name === 'SwitchOrganisation';

  async function choose(orgId: string): Promise<void> {
    await chooseOrganisation(workspace, orgId);
    // Another organisation starts the screens afresh; the same one only goes back.
    if (orgId === choice.value?.chosen?.id) navigation.popTo('Tabs', { screen: 'Audits' });
  }

  return (
    <Page
      title="Organisations"
      onBack={switching ? navigation.goBack : undefined}
      footer={!switching && <Button variant="outlined" label="Sign out" onPress={gate.signOut} />}
    >
      <Loaded live={choice}>
        {({ organisations, chosen }) =>
          organisations.length === 0 ? (
            <EmptyState
              icon="domain-off"
              title="No organisation yet"
              message="Ask your quality manager for access, then check again."
              action={{ label: 'Check again', onPress: () => workspace.engine.sync() }}
            />
          ) : (
            <>
              <Text tone="quiet">Whose audits are you working on?</Text>
              {organisations.map(({ id, name, type }) => (
                <Card key={id} flush tone={id === chosen?.id ? 'accent' : undefined}>
                  <ListRow
                    icon={ICONS[type]}
                    tone="accent"
                    title={name}
                    detail={ORGANISATION_TYPE_WORDS[type] + (id === chosen?.id ? ' · Current' : '')}
                    trailing={id === chosen?.id ? <Icon name="check" tone="accent" /> : undefined}
                    onPress={() => choose(id)}
                  />
                </Card>
              ))}
            </>
          )
        }
      </Loaded>
    </Page>
  );
}
