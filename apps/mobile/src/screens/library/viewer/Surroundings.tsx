import { preferredFirst } from '@audit/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { RegulationHeading } from '../../../application/library/contents.ts';
import type { RegulationView } from '../../../application/library/regulationView.ts';
import { Card } from '../../../components/Card.tsx';
import { Chip, ChipRow } from '../../../components/Chip.tsx';
import { ListRow } from '../../../components/ListRow.tsx';
import { Notice } from '../../../components/Notice.tsx';
import { Section } from '../../../components/Section.tsx';
import { Tag } from '../../../components/Tag.tsx';
import { Text } from '../../../components/Text.tsx';
import { space } from '../../../theme/metrics.ts';
import { HeadingRow } from '../HeadingRow.tsx';
import { KIND_LOOKS, NO_TEXT } from '../kinds.ts';
import type { RegulationPlace } from '../places.ts';

type Props = Readonly<{ view: RegulationView; onOpen(place: RegulationPlace): void }>;

type PrefaceProps = Readonly<{ view: RegulationView; lackingParagraph: string | null }>;

export function Preface({ view, lackingParagraph }: PrefaceProps): ReactElement {
  const { regulation, edition } = view;
  const kind = KIND_LOOKS[regulation.kind];
  return (
    <View style={styles.preface}>
      {kind && <Tag {...kind} />}
      <Text role="heading" aria-level={2} variant="title">
        {regulation.title || regulation.reference}
      </Text>
      <View>
        <Text variant="small" tone="quiet">
          {edition.name}
        </Text>
        <Text variant="label" tone="quiet">{`Edition: ${edition.label}`}</Text>
      </View>
      {!regulation.text && (
        <Notice
          tone={NO_TEXT.tone}
          icon={NO_TEXT.icon}
          title={NO_TEXT.label}
          message="This entry holds a reference and no text. It can still be cited. Your quality manager can import your organisation's copy of the document."
        />
      )}
      {lackingParagraph && (
        <Notice
          tone="warning"
          message={`This edition has no paragraph ${lackingParagraph}, so the whole regulation is shown.`}
        />
      )}
    </View>
  );
}

/** Stays above the text: the way back to the rule, then the companions, the paragraph's own first. */
export function FamilyChips({
  view,
  paragraph,
  onOpen,
}: Props & Pick<RegulationPlace, 'paragraph'>): ReactElement {
  const { regulation, rule, companions } = view;
  const ruleReference = (rule ?? regulation).reference;
  function isAboutParagraph({ reference }: RegulationHeading): boolean {
    const [, about] = reference.split(ruleReference);
    return !!about && !!paragraph && (paragraph.startsWith(about) || about.startsWith(paragraph));
  }
  return (
    <ChipRow>
      {rule && (
        <Chip
          role="link"
          icon="arrow-u-left-top"
          label={`Rule ${rule.reference}`}
          onPress={() => onOpen({ regulationId: rule.id })}
        />
      )}
      {preferredFirst(companions, isAboutParagraph).map(({ id, reference, kind }) => (
        <Chip
          key={id}
          role="link"
          icon={KIND_LOOKS[kind]?.icon}
          tone={KIND_LOOKS[kind]?.tone}
          label={reference.replace(ruleReference, '').trim() || reference}
          spokenLabel={reference}
          onPress={() => onOpen({ regulationId: id })}
        />
      ))}
    </ChipRow>
  );
}

type OnwardProps = Props &
  Readonly<{ onTurn(place: RegulationPlace): void; onContents(documentId: string): void }>;

/** What follows the text: its companions by title, and the way on through the document. */
export function Onward({ view, onOpen, onTurn, onContents }: OnwardProps): ReactElement {
  const { edition, rule, companions, previous, next } = view;
  const turn = (heading: RegulationHeading | null, word: string): ReactElement | null =>
    heading && (
      <ListRow
        title={`${word}: ${heading.reference}`}
        detail={heading.title}
        onPress={() => onTurn({ regulationId: heading.id })}
      />
    );
  return (
    <View style={styles.onward}>
      {!rule && companions.length > 0 && (
        <Section title="Acceptable means and guidance">
          <Card flush>
            {companions.map((heading) => (
              <HeadingRow key={heading.id} heading={heading} onOpen={onOpen} />
            ))}
          </Card>
        </Section>
      )}
      <Card flush>
        {turn(next, 'Next')}
        {turn(previous, 'Previous')}
        <ListRow
          title="Contents"
          detail={edition.name}
          onPress={() => onContents(edition.documentId)}
        />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  preface: { gap: space.sm, padding: space.lg, paddingBottom: space.sm },
  onward: { gap: space.lg, paddingHorizontal: space.lg, paddingVertical: space.xl },
});
