import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SectionHeading } from '../../application/checklist/outline.ts';
import { Button } from '../../components/Button.tsx';
import { Icon } from '../../components/Icon.tsx';
import { ProgressBar } from '../../components/ProgressBar.tsx';
import { Sheet } from '../../components/Sheet.tsx';
import { Tappable } from '../../components/Tappable.tsx';
import { Text } from '../../components/Text.tsx';
import { space, TARGET } from '../../theme/metrics.ts';
import { useAnswered, useChecklist } from './checklistScope.ts';
import { RestNotApplicable } from './RestNotApplicable.tsx';
import { SectionRows } from './SectionRows.tsx';

type Props = Readonly<{
  sections: readonly SectionHeading[];
  section: SectionHeading;
  onGoTo(position: number): void;
}>;

export function SectionBar({ sections, section, onGoTo }: Props): ReactElement {
  const { feed } = useChecklist();
  const answered = useAnswered(section.id) ?? 0;
  const [choosing, setChoosing] = useState(false);
  const close = (): void => setChoosing(false);
  return (
    <View>
      <View style={styles.line}>
        <Tappable
          aria-label={`Section: ${section.title}. Choose another`}
          onPress={() => setChoosing(true)}
          style={[styles.line, styles.picker]}
        >
          <Text variant="label" numberOfLines={2} maxFontSizeMultiplier={1.4} style={styles.title}>
            {section.title}
          </Text>
          <Icon name="chevron-down" size={20} tone="quiet" />
        </Tappable>
        <Text variant="label" tone="quiet" maxFontSizeMultiplier={1.4}>
          {answered}/{section.itemCount}
        </Text>
        <RestNotApplicable section={section} compact />
      </View>
      <ProgressBar label="Answered in this section" done={answered} total={section.itemCount} />
      <Sheet visible={choosing} title="Sections" onClose={close}>
        <View style={styles.rows}>
          <SectionRows
            sections={sections}
            answeredIn={(id) => feed.tally()?.answered(id) ?? 0}
            onOpen={({ start }) => {
              close();
              onGoTo(start);
            }}
          />
        </View>
        <Button variant="outlined" label="Cancel" onPress={close} />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  picker: { flex: 1, minHeight: TARGET },
  title: { flexShrink: 1, minWidth: 0 },
  rows: { marginHorizontal: -space.lg },
});
