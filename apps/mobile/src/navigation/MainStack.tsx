import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { AuditOverviewScreen } from '../screens/audits/AuditOverviewScreen.tsx';
import { ChecklistScreen } from '../screens/checklist/ChecklistScreen.tsx';
import { ReadyToCloseScreen } from '../screens/closing/ReadyToCloseScreen.tsx';
import { SubmitScreen } from '../screens/closing/SubmitScreen.tsx';
import { OrganisationPickerScreen } from '../screens/entry/OrganisationPickerScreen.tsx';
import { InspectionFormScreen } from '../screens/inspections/InspectionFormScreen.tsx';
import { InspectionsScreen } from '../screens/inspections/InspectionsScreen.tsx';
import { FindingEditorScreen } from '../screens/findings/FindingEditorScreen.tsx';
import { FindingReviewScreen } from '../screens/findings/FindingReviewScreen.tsx';
import { FindingsScreen } from '../screens/findings/FindingsScreen.tsx';
import { ContentsScreen } from '../screens/library/ContentsScreen.tsx';
import { RegulationScreen } from '../screens/library/RegulationScreen.tsx';
import type { Routes } from '../screens/routes.ts';
import { ConflictScreen } from '../screens/sync/ConflictScreen.tsx';
import { SyncCentreScreen } from '../screens/sync/SyncCentreScreen.tsx';
import { STACK_OPTIONS } from './stackOptions';
import { Tabs } from './Tabs.tsx';

const Stack = createNativeStackNavigator<Routes>();

export function MainStack({
  hasOrganisation,
}: Readonly<{ hasOrganisation: boolean }>): ReactElement {
  return (
    <Stack.Navigator {...STACK_OPTIONS}>
      {hasOrganisation ? (
        <>
          <Stack.Screen name="Tabs" component={Tabs} />
          <Stack.Screen name="SwitchOrganisation" component={OrganisationPickerScreen} />
          <Stack.Screen name="AuditOverview" component={AuditOverviewScreen} />
          <Stack.Screen name="Checklist" component={ChecklistScreen} />
          <Stack.Screen name="Regulation" component={RegulationScreen} />
          <Stack.Screen name="Contents" component={ContentsScreen} />
          <Stack.Screen name="Inspections" component={InspectionsScreen} />
          <Stack.Screen name="InspectionForm" component={InspectionFormScreen} />
          <Stack.Screen name="Findings" component={FindingsScreen} />
          <Stack.Screen name="FindingEditor" component={FindingEditorScreen} />
          <Stack.Screen name="FindingReview" component={FindingReviewScreen} />
          <Stack.Screen name="ReadyToClose" component={ReadyToCloseScreen} />
          <Stack.Screen name="Submit" component={SubmitScreen} />
          <Stack.Screen name="Conflict" component={ConflictScreen} />
        </>
      ) : (
        <Stack.Screen name="ChooseOrganisation" component={OrganisationPickerScreen} />
      )}
      <Stack.Screen name="SyncCentre" component={SyncCentreScreen} />
    </Stack.Navigator>
  );
}
