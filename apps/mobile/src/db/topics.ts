import type { Entity } from '@audit/contracts';

/** A read of one record, or of one parent's, also watches `all`, which bulk writes touch. */
export const topics = {
  all: (entity: Entity): string => entity,
  within: (entity: Entity, parentId: string): string => `${entity}@${parentId}`,
  one: (entity: Entity, id: string): string => `${entity}/${id}`,
  setting: (key: string): string => `setting/${key}`,
  queue: 'queue',
  /** Touched only by the user's own edits, which are worth a sync. */
  edits: 'edits',
  photos: 'photos',
  drafts: 'drafts',
  downloads: 'downloads',
} as const;
