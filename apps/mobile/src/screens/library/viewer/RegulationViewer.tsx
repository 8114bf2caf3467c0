import type { ReactElement } from 'react';

import type { LibraryScope } from '../../../application/library/holdings.ts';
import { regulationView } from '../../../application/library/regulationView.ts';
import { Page } from '../../../components/Page.tsx';
import { useLive } from '../../../hooks/useLive.ts';
import { Loaded } from '../../shared/Loaded.tsx';
import { NotOnDevice } from '../NotOnDevice.tsx';
import type { RegulationPlace } from '../places.ts';
import { OpenRegulation, type ViewerActions } from './OpenRegulation.tsx';

type Props = ViewerActions & Readonly<{ scope: LibraryScope; place: RegulationPlace }>;

export function RegulationViewer({ scope, place, ...actions }: Props): ReactElement {
  const live = useLive(regulationView, scope, place.regulationId);
  const view = live.value;
  if (view) {
    const key = JSON.stringify([place, view.edition.version]);
    return <OpenRegulation key={key} view={view} place={place} {...actions} />;
  }
  return (
    <Page title="Regulation" onBack={actions.onBack}>
      {view === null ? <NotOnDevice /> : <Loaded live={live} />}
    </Page>
  );
}
