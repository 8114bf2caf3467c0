import type { Citation, Level } from '@audit/contracts';
import type { ItemFilter } from '@audit/domain';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { RegulationPlace } from './library/places.ts';

export type TabRoutes = {
  Audits: undefined;
  Library: undefined;
  Sync: undefined;
  Settings: undefined;
};

type InAudit = Readonly<{ auditId: string }>;

export type Routes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  ChooseOrganisation: undefined;
  SwitchOrganisation: undefined;
  SyncCentre: undefined;
  Conflict: Readonly<{ findingId: string }>;
  AuditOverview: InAudit;
  /** With an item it opens one by one at that item; with only a section, as that section's list. */
  Checklist: InAudit &
    Readonly<{ sectionId?: string; itemId?: string; asList?: boolean; filter?: ItemFilter }>;
  /** With an audit, the text is that of the audit's pinned edition. */
  Regulation: RegulationPlace & Partial<InAudit>;
  Contents: Readonly<{ documentId: string }> & Partial<InAudit>;
  Findings: InAudit;
  /** Opens `findingId`, or else starts a finding from an item, an inspection, a citation or nothing. */
  FindingEditor: InAudit &
    Readonly<{
      findingId?: string;
      itemId?: string;
      inspectionId?: string;
      level?: Level;
      citation?: Citation;
    }>;
  FindingReview: InAudit & Readonly<{ findingId?: string }>;
  ReadyToClose: InAudit;
  Submit: InAudit;
  Inspections: InAudit;
  /** A new inspection gets its id when its form opens, so a double tap makes one record. */
  InspectionForm: InAudit & Readonly<{ inspectionId: string }>;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;
export type Navigation = NativeStackNavigationProp<Routes>;
