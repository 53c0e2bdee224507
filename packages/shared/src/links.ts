import { idField } from './contract/fields';
import { playerDetailsSchema } from './players/actions';

const APP_SCHEME = 'jabstep';
export const APP_ID = 'app.jabstep';

export const LINK_KINDS = ['player', 'game', 'run', 'invite', 'tournament'] as const;

export interface LinkTarget {
  kind: (typeof LINK_KINDS)[number];
  /** A document id, or the code of an `invite` link. */
  id: string;
  /** The player's unverified name, shown only until the server's name is available. */
  name?: string;
}

function createLinkPath({ kind, id, name }: LinkTarget): string {
  return name ? `${kind}/${id}?name=${encodeURIComponent(name)}` : `${kind}/${id}`;
}

export function createWebLink(baseUrl: string, target: LinkTarget): string {
  return `${baseUrl}/${createLinkPath(target)}`;
}

export function createAppLink(target: LinkTarget): string {
  return `${APP_SCHEME}://${createLinkPath(target)}`;
}

function parseName(queryString: string): string | undefined {
  try {
    return playerDetailsSchema.validateSyncAt('displayName', {
      displayName: new URLSearchParams(queryString).get('name'),
    }) as string;
  } catch {
    return undefined;
  }
}

/** Parses `{kind}/{id}?name={name}`. */
export function parseLinkPath(pathAndQuery: string): LinkTarget | null {
  const [path = '', queryString = ''] = pathAndQuery.split('?');
  const [firstSegment, id, ...extraSegments] = path.split('/').filter(Boolean);
  const kind = LINK_KINDS.find((linkKind) => linkKind === firstSegment);
  if (!kind || !idField.isValidSync(id) || extraSegments.length > 0) return null;
  return { kind, id, name: parseName(queryString) };
}

/** Returns `null` unless `url` is an app link or a web link under `baseUrl`. */
export function parseLink(baseUrl: string, url: string): LinkTarget | null {
  const prefix = [`${baseUrl}/`, `${APP_SCHEME}://`].find((candidate) => url.startsWith(candidate));
  return prefix ? parseLinkPath(url.slice(prefix.length)) : null;
}
