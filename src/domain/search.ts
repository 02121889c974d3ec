/** Letters that Unicode does not decompose into a base letter and an accent. */
const BASE_LETTERS: Record<string, string> = {ß: 'ss', ø: 'o', ł: 'l', đ: 'd', ı: 'i', æ: 'ae'};
const IGNORED_CHARACTERS = /[\p{Mn}\p{Cf}\p{P}]/gu;

/** Drops case, accents and punctuation, so that "wifi" finds "Wi-Fi" and "cafe" finds "Café". */
export function toSearchKey(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_CHARACTERS, '')
    .replace(/[ßøłđıæ]/g, letter => BASE_LETTERS[letter] ?? letter)
    .trim();
}

/** Keeps the items whose `searchKey` contains every word of `query`, in any order. */
export function filterBySearch<Item extends {searchKey: string}>(
  items: readonly Item[],
  query: string,
): Item[] {
  const words = toSearchKey(query).split(/\s+/);
  return items.filter(({searchKey}) => words.every(word => searchKey.includes(word)));
}
