import { counted, formatTime, INSPECTION_KIND_WORDS } from '@audit/domain';
import type { ReactElement } from 'react';

import { inspectionList, type ListedInspection } from '../../application/inspectionViews.ts';
import { Button } from '../../components/Button.tsx';
import { Card } from '../../components/Card.tsx';
import { INSPECTION_RESULT_LOOKS } from '../../components/looks.ts';
import { List } from '../../components/List.tsx';
import { Page } from '../../components/Page.tsx';
import { Row } from '../../components/Row.tsx';
import { EmptyState } from '../../components/States.tsx';
import { SyncTag } from '../../components/SyncTag.tsx';
import { Tag } from '../../components/Tag.tsx';
import { Text } from '../../components/Text.tsx';
import { useWorkspace } from '../../hooks/services.ts';
import { useLive } from '../../hooks/useLive.ts';
import type { ScreenProps } from '../routes.ts';
import { Loaded } from '../shared/Loaded.tsx';

function InspectionCard({
  inspection,
  onPress,
}: Readonly<{ inspection: ListedInspection; onPress(): void }>): ReactElement {
  const { subject, kind, at, result, photoIds, sync, unsaved } = inspection;
  const facts = [
    INSPECTION_KIND_WORDS[kind],
    formatTime(at),
    photoIds.length > 0 && counted(photoIds.length, 'photo'),
  ];
  return (
    <Card onPress={onPress}>
      <Text variant="strong">{subject || 'No object yet'}</Text>
      <Text variant="small" tone="quiet">
        {facts.filter(Boolean).join(' · ')}
      </Text>
      <Row wrap>
        <Tag {...INSPECTION_RESULT_LOOKS[result]} />
        {unsaved && <Tag label="Not saved" icon="pencil-outline" tone="warning" />}
        {sync && <SyncTag state={sync} />}
      </Row>
    </Card>
  );
}

export function InspectionsScreen({ navigation, route }: ScreenProps<'Inspections'>): ReactElement {
  const { auditId } = route.params;
  const { device } = useWorkspace();
  const live = useLive(inspectionList, auditId);
  const open = (inspectionId: string): void =>
    navigation.navigate('InspectionForm', { auditId, inspectionId });
  return (
    <Page
      bare
      title="Inspections"
      onBack={navigation.goBack}
      footer={
        live.value && (
          <Button
            icon="plus"
            label="Add"
            disabledBecause={live.value.refusal}
            onPress={() => open(device.newId())}
          />
        )
      }
    >
      <Loaded live={live}>
        {({ inspections }) =>
          inspections.length === 0 ? (
            <EmptyState
              icon="clipboard-search-outline"
              title="No inspections yet"
              message="Record an aircraft, a space or a piece of equipment that you looked at."
            />
          ) : (
            <List
              data={inspections}
              keyExtractor={({ id }) => id}
              renderItem={({ item }) => (
                <InspectionCard inspection={item} onPress={() => open(item.id)} />
              )}
            />
          )
        }
      </Loaded>
    </Page>
  );
}
