const LINKED_RECORD_TYPES = ['project', 'part', 'task', 'reminder'] as const;
type LinkedRecordType = (typeof LINKED_RECORD_TYPES)[number];

export type DeepLink = { type: 'active' } | { type: LinkedRecordType; id: string };

export const ACTIVE_PROJECT_URL = 'fendertag://active';

/** Also matches the three-slash form, a trailing slash, a query and a fragment, which other apps add. */
const URL_PATTERN = /^fendertag:\/{2,3}([a-z]+)(?:\/([^/?#]*))?\/?(?:[?#].*)?$/i;

export function buildRecordUrl(type: LinkedRecordType, id: string): string {
  return `fendertag://${type}/${id}`;
}

/** Returns null for a URL that names no screen, such as the one that launches a development build. */
export function parseDeepLink(url: string): DeepLink | null {
  const [, host = '', id = ''] = URL_PATTERN.exec(url.trim()) ?? [];
  const name = host.toLowerCase();
  if (name === 'active') return { type: 'active' };
  const type = LINKED_RECORD_TYPES.find((recordType) => recordType === name);
  return type ? { type, id } : null;
}
