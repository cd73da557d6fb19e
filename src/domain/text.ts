import { formatNumber } from './numbers';

const nameCollator = new Intl.Collator('en-US');

/** Formats as "1 invoice" or "2 invoices". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** Joins the parts that are present with a middle dot. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** Returns text in lowercase, without accents or punctuation, so that "obrien" finds "O’Brien". */
export function toSearchText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’.,#-]/g, '')
    .toLowerCase();
}

/** Returns the items whose search text, made by toSearchText, contains every word of query. */
export function filterByQuery<Item>(
  items: readonly Item[],
  query: string,
  getSearchText: (item: Item) => string,
): readonly Item[] {
  let matches = items;
  for (const word of toSearchText(query).split(/\s+/).filter(Boolean)) {
    matches = matches.filter(item => getSearchText(item).includes(word));
  }
  return matches;
}

/** Returns up to two initials, such as "LO" for "Lone Oak Title". */
export function getInitials(name: string): string {
  const words = name.split(/\s+/).filter(word => word !== '' && word !== '&');
  return words
    .slice(0, 2)
    .map(word => [...word][0])
    .join('')
    .toUpperCase();
}

export function compareByName(a: { name: string }, b: { name: string }): number {
  return nameCollator.compare(a.name, b.name);
}
