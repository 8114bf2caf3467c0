import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { useOrganisation } from '../../hooks/services.ts';
import type { Navigation } from '../routes.ts';
import { LibraryHome } from './LibraryHome.tsx';

export function LibraryScreen(): ReactElement {
  const navigation = useNavigation<Navigation>();
  const { id: orgId } = useOrganisation();
  const [query, setQuery] = useState('');
  return (
    <LibraryHome
      title="Library"
      scope={{ orgId }}
      query={query}
      onQuery={setQuery}
      onOpen={(place) => navigation.navigate('Regulation', place)}
      onContents={(documentId) => navigation.navigate('Contents', { documentId })}
    />
  );
}
