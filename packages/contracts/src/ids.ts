export function answerId(auditId: string, itemId: string): string {
  return `${auditId}:${itemId}`;
}

/** The id of a user's permission and colleague records in one organisation. */
export function membershipId(orgId: string, userId: string): string {
  return `${orgId}:${userId}`;
}

export function editionKey(edition: Readonly<{ documentId: string; version: number }>): string {
  return `${edition.documentId}@${edition.version}`;
}

export function photoPath(photoId: string): string {
  return `/photos/${encodeURIComponent(photoId)}`;
}
