export type Collection =
  | 'held'
  | 'jobs'
  | 'intents'
  | 'switches'
  | 'reports'
  | 'submissions'
  | 'projectMemory'
  | 'preferences'
  | 'profile'
  | 'cache';

/** A record's key is `collection/user/id`. Without a user, the prefix covers everybody's. */
export function prefixOf(collection: Collection, userId?: string): string {
  return userId ? `${collection}/${userId}/` : `${collection}/`;
}
