import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import {
  findingConflict,
  type ComparedField,
  type Conflict,
} from '../../application/sync/conflict.ts';
import { keepMine, keepServer } from '../../application/sync/settle.ts';
import { Button } from '../../components/Button.tsx';
import { Card } from '../../components/Card.tsx';
import { Notice } from '../../components/Notice.tsx';
import { Page } from '../../components/Page.tsx';
import { Row } from '../../components/Row.tsx';
import { EmptyState } from '../../components/States.tsx';
import { Tag } from '../../components/Tag.tsx';
import { Text } from '../../components/Text.tsx';
import { useWorkspace } from '../../hooks/services.ts';
import { useLive } from '../../hooks/useLive.ts';
import { useToday } from '../../hooks/useToday.ts';
import type { ScreenProps } from '../routes.ts';
import { Loaded } from '../shared/Loaded.tsx';

const SITUATIONS = {
  both: 'You and someone else both changed this finding. The version that you do not keep is replaced whole.',
  me: 'You deleted this finding, and someone else changed it. "Keep mine" deletes it; "Keep server" brings it back as below.',
  server:
    'You changed this finding, and someone else deleted it. "Keep mine" brings it back as below; "Keep server" deletes it.',
};

function Side({ name, value }: Readonly<{ name: string; value: string }>): ReactElement {
  return (
    <>
      <Text variant="caption" tone="quiet">
        {name}
      </Text>
      <Text selectable>{value || 'None'}</Text>
    </>
  );
}

function FieldCard({ name, mine, theirs, differs }: ComparedField): ReactElement {
  if (!differs) {
    return (
      <Card style={styles.tight}>
        <Side name={name} value={mine || theirs} />
      </Card>
    );
  }
  return (
    <Card tone="warning" style={styles.tight}>
      <Row>
        <Text variant="strong" style={styles.grow}>
          {name}
        </Text>
        <Tag label="Differs" icon="not-equal-variant" tone="warning" plain />
      </Row>
      <Side name="Mine" value={mine} />
      <Side name="Server" value={theirs} />
    </Card>
  );
}

export function ConflictScreen({ navigation, route }: ScreenProps<'Conflict'>): ReactElement {
  const workspace = useWorkspace();
  const live = useLive(findingConflict, route.params.findingId, useToday());

  async function keep(side: 'mine' | 'server', { change, serverRev }: Conflict): Promise<void> {
    await (side === 'mine'
      ? keepMine(workspace, change, serverRev)
      : keepServer(workspace, change));
    void workspace.engine.sync();
    navigation.goBack();
  }

  const conflict = live.value;
  const choices = conflict && (
    <Row wrap>
      <Button
        variant="tonal"
        label="Keep mine"
        onPress={() => keep('mine', conflict)}
        style={styles.choice}
      />
      <Button
        variant="tonal"
        label="Keep server"
        onPress={() => keep('server', conflict)}
        style={styles.choice}
      />
    </Row>
  );
  return (
    <Page
      title="Conflict"
      subtitle={conflict?.change.label}
      onBack={navigation.goBack}
      footer={choices}
    >
      <Loaded live={live}>
        {(value) =>
          value ? (
            <>
              <Notice message={SITUATIONS[value.deletedBy ?? 'both']} />
              {value.fields.map((field) => (
                <FieldCard key={field.name} {...field} />
              ))}
            </>
          ) : (
            <EmptyState icon="check" tone="accent" title="This conflict is settled" />
          )
        }
      </Loaded>
    </Page>
  );
}

const styles = StyleSheet.create({ tight: { gap: 4 }, grow: { flex: 1 }, choice: { flexGrow: 1 } });
