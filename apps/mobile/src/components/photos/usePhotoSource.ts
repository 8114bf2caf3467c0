import { useEffect, useEffectEvent, useState } from 'react';

/** A photo's address. Null when its file is gone; it fails when the photo cannot be fetched now. */
export type LoadPhoto = (id: string) => Promise<string | null>;

export type PhotoSource =
  | Readonly<{ state: 'loading' | 'missing' }>
  | Readonly<{ state: 'failed'; error: unknown }>
  | Readonly<{ state: 'ready'; uri: string }>;

/** Loads again when `attempt` changes. */
export function usePhotoSource(id: string, loadPhoto: LoadPhoto, attempt: number): PhotoSource {
  const [loaded, setLoaded] = useState<Readonly<{ id: string; source: PhotoSource }>>();
  const load = useEffectEvent(loadPhoto);
  useEffect(() => {
    let wanted = true;
    load(id)
      .then(
        (uri): PhotoSource => (uri ? { state: 'ready', uri } : { state: 'missing' }),
        (error: unknown): PhotoSource => ({ state: 'failed', error }),
      )
      .then((source) => wanted && setLoaded({ id, source }));
    return () => {
      wanted = false;
    };
  }, [id, attempt]);
  return loaded?.id === id ? loaded.source : { state: 'loading' };
}
