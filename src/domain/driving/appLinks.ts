export const DRIVE_LINK = 'dashkeep://drive';

export type LinkTarget = 'drive' | 'fuel' | 'dashboard';

/** Returns null for a `url` of another scheme. Letter case, outer slashes, a query and a fragment are ignored. */
export function parseAppLink(url: string): LinkTarget | null {
  const path = /^dashkeep:\/*(.*?)\/*(?:[?#]|$)/.exec(url.trim().toLowerCase())?.[1];
  if (path === undefined) return null;
  return path === 'drive' || path === 'fuel' ? path : 'dashboard';
}
