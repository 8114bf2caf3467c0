import { answerId } from '@audit/contracts';
import { markOf } from '@audit/domain';

import { answerMarks } from '../../db/repositories/answerMarks.ts';
import { checklistItemsBy } from '../../db/repositories/checklist.ts';
import { topics } from '../../db/topics.ts';
import type { Reader, Workspace } from '../workspace.ts';
import { itemViews, type ItemView } from './itemViews.ts';
import { tallyOf, type Tally } from './tally.ts';

/**
 * An open checklist. A live read would go over every answer at each tap; this reads again only the
 * item that a commit names. A view that did not change stays the same object.
 */
export type ChecklistFeed = Readonly<{
  /** Undefined until it has been wanted and read. */
  view(position: number): ItemView | undefined;
  tally(): Tally | undefined;
  error(): unknown;
  want(positions: readonly number[]): void;
  subscribe(listener: () => void): () => void;
  reload(): void;
  /** Resolves once it shows every write that was begun before the call. */
  caughtUp(): Promise<void>;
  /** Follows the store until the returned function is called. */
  start(): () => void;
}>;

/** Several screens' worth, which bounds what a sync makes it read again. */
const VIEWS_KEPT = 150;

export function checklistFeed({ store }: Workspace, auditId: string): ChecklistFeed {
  /** In the order they were last wanted. */
  const views = new Map<number, ItemView | undefined>();
  const listeners = new Set<() => void>();
  const itemTopic = topics.one('answer', answerId(auditId, ''));
  let tally: Tally | undefined;
  let error: unknown;

  function notify(): void {
    for (const listener of [...listeners]) listener();
  }

  // Each read changes memory within its turn, so the feed follows the commits in their order.
  function read(work: (db: Reader) => Promise<void>): void {
    store.read(work).then(notify, (failure: unknown) => {
      error = failure;
      notify();
    });
  }

  function readItems(column: 'id' | 'position', wanted: readonly (string | number)[]): void {
    if (wanted.length === 0) return;
    read(async (db) => {
      const items = await checklistItemsBy(db, auditId, column, wanted);
      for (const view of await itemViews(db, auditId, items)) {
        const { position, sectionId } = view.item;
        tally?.set(position, view.answer && { ...markOf(view.answer), position, sectionId });
        if (views.has(position) && JSON.stringify(views.get(position)) !== JSON.stringify(view)) {
          views.set(position, view);
        }
      }
    });
  }

  function readTally(): void {
    read(async (db) => {
      tally = tallyOf(await answerMarks(db, auditId));
    });
  }

  function reload(): void {
    error = undefined;
    readItems('position', [...views.keys()]);
    readTally();
  }

  function follow(touched: ReadonlySet<string>): void {
    if (touched.has(topics.all('answer')) || touched.has(topics.downloads)) return reload();
    const named = [...touched].filter((topic) => topic.startsWith(itemTopic));
    readItems(
      'id',
      named.map((topic) => topic.slice(itemTopic.length)),
    );
    if (touched.has(topics.photos)) readItems('position', [...views.keys()]);
  }

  return {
    view: (position) => views.get(position),
    tally: () => tally,
    error: () => error,
    reload,
    async caughtUp() {
      // One turn for the writes, and one for the reads that their commits start.
      await store.read(async () => undefined);
      await store.read(async () => undefined);
    },
    want(positions) {
      const missing = positions.filter((position) => !views.has(position));
      for (const position of positions) {
        const view = views.get(position);
        views.delete(position);
        views.set(position, view);
      }
      for (const position of views.keys()) {
        if (views.size <= VIEWS_KEPT) break;
        views.delete(position);
      }
      readItems('position', missing);
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    start() {
      readTally();
      return store.onCommit(follow);
    },
  };
}
