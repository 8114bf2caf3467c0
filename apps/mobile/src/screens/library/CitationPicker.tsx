import type { Citation } from '@audit/contracts';
import { useState, type ReactElement } from 'react';
import { Keyboard, Platform, StyleSheet, View, type ViewProps } from 'react-native';

import { citedText } from '../../application/library/citedText.ts';
import { FullScreen } from '../../components/FullScreen.tsx';
import { useWorkspace } from '../../hooks/services.ts';
import { Contents } from './Contents.tsx';
import { LibraryHome } from './LibraryHome.tsx';
import type { RegulationPlace } from './places.ts';
import { RegulationViewer } from './viewer/RegulationViewer.tsx';

export type PickedCitation = Readonly<{ citation: Citation; requirement: string }>;

type Props = Readonly<{
  auditId: string;
  visible: boolean;
  /** Opens on this text instead of the Library. */
  opensAt?: RegulationPlace;
  /** Followed by `onClose`. */
  onPick(picked: PickedCitation): void;
  onClose(): void;
}>;

type Stop = RegulationPlace | Readonly<{ documentId: string }>;

const TITLE = 'Cite a regulation';

/** The Library as one audit sees it, over the form that asked for a citation. */
export function CitationPicker({ visible, ...props }: Props): ReactElement | null {
  return visible ? <OpenPicker {...props} /> : null;
}

function layer(isCovered: boolean): ViewProps {
  return { 'aria-hidden': isCovered, style: isCovered ? styles.covered : styles.top };
}

function OpenPicker({ auditId, opensAt, onPick, onClose }: Omit<Props, 'visible'>): ReactElement {
  const { store } = useWorkspace();
  const [query, setQuery] = useState('');
  const [trail, setTrail] = useState<readonly Stop[]>(opensAt ? [opensAt] : []);
  const scope = { auditId };
  function open(next: Stop): void {
    Keyboard.dismiss();
    setTrail([...trail, next]);
  }

  const openContents = (documentId: string): void => open({ documentId });
  const back = (): void =>
    trail.length > (opensAt ? 1 : 0) ? setTrail(trail.slice(0, -1)) : onClose();

  async function cite(citation: Citation): Promise<void> {
    const requirement = await store.read((db) => citedText(db, auditId, citation));
    onPick({ citation, requirement });
    onClose();
  }

  function pageOf(stop: Stop): ReactElement {
    return 'documentId' in stop ? (
      <Contents scope={scope} documentId={stop.documentId} onOpen={open} onBack={back} />
    ) : (
      <RegulationViewer
        scope={scope}
        place={stop}
        onOpen={open}
        onTurn={(place) => setTrail([...trail.slice(0, -1), place])}
        onContents={openContents}
        onCite={cite}
        onBack={back}
      />
    );
  }

  // Covered pages stay mounted, so that Back returns to where the user had scrolled.
  return (
    <FullScreen visible label={TITLE} onClose={back}>
      <View {...layer(trail.length > 0)}>
        <LibraryHome
          title={TITLE}
          scope={scope}
          query={query}
          onQuery={setQuery}
          onOpen={open}
          onContents={openContents}
          onCite={cite}
          onClose={onClose}
        />
      </View>
      {trail.map((stop, at) => (
        <View key={at} {...layer(at < trail.length - 1)}>
          {pageOf(stop)}
        </View>
      ))}
    </FullScreen>
  );
}

const styles = StyleSheet.create({
  top: { flex: 1 },
  // iOS would drop an undisplayed view, and a browser would still tab into a transparent one.
  covered:
    Platform.OS === 'web'
      ? { display: 'none' }
      : { position: 'absolute', inset: 0, opacity: 0, pointerEvents: 'none' },
});
