/** The panel's two phones share one origin, so each prefixes its keys with its frame's name. */
export function getTokenStorageKey(frameName: string, key: string): string {
  return `fairsies-dev:${frameName}:${key}`;
}

/** Returns the `localStorage` entry that signs `member` in on the next page load. */
export function createSessionEntry(
  member: { id: string; token: string },
  frameName = '',
): { name: string; value: string } {
  return {
    name: getTokenStorageKey(frameName, 'session'),
    value: JSON.stringify({ token: member.token, memberId: member.id }),
  };
}
