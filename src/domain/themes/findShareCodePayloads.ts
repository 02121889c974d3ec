const PERCENT_ESCAPE = /%([0-9a-f]{2})/gi;
const IDEOGRAPHIC_PERIOD = /\u3002/g;
const UNICODE_HYPHENS = /[\u2010-\u2012\u2212]/g;
const EN_DASH = /\u2013/g;
const EM_DASH = /[\u2014\u2015]/g;
const NON_CODE_CHARACTERS = /[^\w.-]/g;

/** Keyboards substitute a dash for either one hyphen or two, so each reading is a candidate. */
const DASH_READINGS = [
  {enDash: '-', emDash: '--'},
  {enDash: '-', emDash: '-'},
  {enDash: '--', emDash: '--'},
];

/**
 * Compact JSON starts with `ey` in base64url. A keyboard capitalizes the `e` after the prefix's
 * period, and Markdown can put underscores before it. The lookahead leaves the payload unconsumed,
 * since the next code's prefix may follow it directly.
 */
const CODE_PATTERN = /cc1\._*e(?=(y[\w-]*))/gi;

function normalizeText(text: string): string {
  return text
    .normalize('NFKC')
    .replace(PERCENT_ESCAPE, (_, hex: string) => String.fromCharCode(parseInt(hex, 16)))
    .replace(IDEOGRAPHIC_PERIOD, '.')
    .replace(UNICODE_HYPHENS, '-');
}

/**
 * Lists the base64url text after each share code prefix in `text`, without what chat apps and
 * keyboards insert. A payload also includes the words that follow it, up to the next period.
 */
export function findShareCodePayloads(text: string): string[] {
  const normalized = normalizeText(text);
  const payloads = DASH_READINGS.flatMap(({enDash, emDash}) => {
    const compactText = normalized
      .replace(EN_DASH, enDash)
      .replace(EM_DASH, emDash)
      .replace(NON_CODE_CHARACTERS, '');
    return Array.from(compactText.matchAll(CODE_PATTERN), match => `e${match[1]}`);
  });
  return [...new Set(payloads)];
}
