import type { ReactElement } from 'react';

import { auditOverview, type AuditOverview } from '../../application/audits/overview.ts';
import { Card } from '../../components/Card.tsx';
import { Page } from '../../components/Page.tsx';
import { Section } from '../../components/Section.tsx';
import { useLive } from '../../hooks/useLive.ts';
import { SectionRows } from '../checklist/SectionRows.tsx';
import type { ScreenProps } from '../routes.ts';
import { Loaded } from '../shared/Loaded.tsx';
import { MainAction, OtherActions } from './overview/Actions.tsx';
import { ByStandard } from './overview/ByStandard.tsx';
import { DownloadCard } from './overview/DownloadCard.tsx';
import { LateEntries } from './overview/LateEntries.tsx';
import { Notices } from './overview/Notices.tsx';
import { Records } from './overview/Records.tsx';
import { Heading, ProgressCard } from './overview/Summary.tsx';
import { TeamSection } from './overview/TeamSection.tsx';
import { useDownload } from './overview/useDownload.tsx';

export function AuditOverviewScreen({
  navigation,
  route,
}: ScreenProps<'AuditOverview'>): ReactElement {
  const { auditId } = route.params;
  const live = useLive(auditOverview, auditId);
  const download = useDownload(auditId);

  function content(overview: AuditOverview): ReactElement {
    const { sections, answeredIn } = overview;
    return (
      <>
        <Heading overview={overview} />
        <LateEntries auditId={auditId} />
        {!overview.download.downloaded && <DownloadCard overview={overview} download={download} />}
        <ProgressCard overview={overview} />
        <Notices overview={overview} />
        <Records overview={overview} />
        {sections.length > 0 && (
          <Section title="Checklist">
            <Card flush>
              <SectionRows
                sections={sections}
                answeredIn={answeredIn}
                onOpen={({ id }) => navigation.navigate('Checklist', { auditId, sectionId: id })}
              />
            </Card>
          </Section>
        )}
        <ByStandard overview={overview} />
        <TeamSection auditId={auditId} />
        <OtherActions overview={overview} />
      </>
    );
  }

  return (
    <Page
      title="Audit"
      onBack={navigation.goBack}
      footer={live.value && <MainAction overview={live.value} download={download} />}
    >
      <Loaded live={live}>{content}</Loaded>
      {download.sheet}
    </Page>
  );
}
