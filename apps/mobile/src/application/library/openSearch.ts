import { editionKey, type Edition, type Regulation } from '@audit/contracts';
import { createLibrarySearch, type LibrarySearch } from '@audit/domain';

import { regulationsBetween } from '../../db/repositories/regulations.ts';
import type { Store } from '../../db/store.ts';
import type { Unsubscribe } from '../device.ts';
import type { Workspace } from '../workspace.ts';
import type { Holdings } from './holdings.ts';

export type Search = LibrarySearch<Regulation>;

/** Each page is its own turn on the database, so a save waits for one page at most. */
const REGULATIONS_PER_READ = 100;
/** That of the Library tab, and that of the audit in hand where its editions differ. */
const SEARCHES_KEPT = 2;

/** Lets the screen finish opening first. */
const INDEX_AFTER_MS = 500;

const kept = new WeakMap<Store, Map<string, Promise<Search>>>();

async function loadRegulations(store: Store, editions: readonly Edition[]): Promise<Regulation[]> {
  const regulations: Regulation[] = [];
  for (const edition of editions) {
    for (let start = 0; start < edition.regulationCount; start += REGULATIONS_PER_READ) {
      const page = await store.read((db) =>
        regulationsBetween(db, editionKey(edition), start, start + REGULATIONS_PER_READ),
      );
      if (page.length === 0) throw new Error(`${edition.name} was removed from this device.`);
      regulations.push(...page);
    }
  }
  return regulations;
}

/** A search works at once, and gets faster as its index is built between the user's taps. */
export function indexInBackground({ device }: Workspace, search: Search): Unsubscribe {
  let cancel = device.clock.after(INDEX_AFTER_MS, function slice() {
    if (!search.indexSome()) cancel = device.clock.after(0, slice);
  });
  return () => cancel();
}

/** Equal for holdings that one search can serve. */
export function searchKey({ editions, standards }: Holdings): string {
  return JSON.stringify([editions, standards.map(({ id, rev }) => [id, rev])]);
}

/** Editions never change, so the search of one set of them is built once and then shared. */
export function openSearch({ store }: Workspace, holdings: Holdings): Promise<Search> {
  const searches = kept.get(store) ?? new Map<string, Promise<Search>>();
  kept.set(store, searches);
  const key = searchKey(holdings);
  const search =
    searches.get(key) ??
    loadRegulations(store, holdings.editions).then(
      (regulations) => createLibrarySearch({ ...holdings, regulations }),
      (error: unknown) => {
        searches.delete(key);
        throw error;
      },
    );
  // A map keeps the order of insertion, so the one used longest ago is first.
  searches.delete(key);
  searches.set(key, search);
  for (const stale of [...searches.keys()].slice(0, -SEARCHES_KEPT)) searches.delete(stale);
  return search;
}
