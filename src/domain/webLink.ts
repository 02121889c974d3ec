export const MAX_LINK_LENGTH = 2_000;

export interface WebLink {
  url: string;
  /** In lower case, without the user info and the port. */
  host: string;
}

/**
 * Groups: scheme and host. The host is ASCII without escapes, so that it cannot imitate another.
 * User info holds no `@`, since URL parsers disagree on which of several ends it.
 */
const LINK_PATTERN =
  /^(https?):\/\/(?:[^/?#@]*@)?((?:[\w-]+\.)*[\w-]+\.?|\[[\da-f:.]+\])(?::\d{1,5})?(?:[/?#].*)?$/i;

/** Browsers read a backslash as a slash. `Cc` and `Cf` are control and invisible characters. */
const AMBIGUOUS_CHARACTER = /[\s\\\p{Cc}\p{Cf}]/u;

/** Null unless the whole of `text`, outer white space aside, is one unambiguous http(s) URL. */
export function parseWebLink(text: string): WebLink | null {
  const url = text.trim();
  if (url.length > MAX_LINK_LENGTH || AMBIGUOUS_CHARACTER.test(url)) {
    return null;
  }
  const [, scheme, host] = LINK_PATTERN.exec(url) ?? [];
  if (scheme === undefined || host === undefined) {
    return null;
  }
  return {url: scheme.toLowerCase() + url.slice(scheme.length), host: host.toLowerCase()};
}
