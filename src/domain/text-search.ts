/** Lower case, with no accents. */
export function normalizeSearchText(text: string): string {
  const lowerCase = text.toLowerCase();
  // On Android, Hermes calls into Java for each `normalize`.
  return /^[ -~]*$/.test(lowerCase)
    ? lowerCase
    : lowerCase.normalize('NFKD').replace(/[\u0300-\u036f]/g, '');
}

interface SearchEntry<Item> {
  item: Item;
  text: string;
}

function compareEntries(a: SearchEntry<unknown>, b: SearchEntry<unknown>) {
  if (a.text < b.text) {
    return -1;
  }
  return a.text === b.text ? 0 : 1;
}

/** Returns the items whose text holds every word of the query, in the order of their texts. */
export type TextSearch<Item> = (query: string) => Item[];

/** A query that extends the previous one searches only the previous hits. */
export function createTextSearch<Item>(
  items: Iterable<Item>,
  getText: (item: Item) => string,
): TextSearch<Item> {
  const entries = Array.from(items, (item): SearchEntry<Item> => ({
    item,
    text: normalizeSearchText(getText(item)),
  }));
  entries.sort(compareEntries);
  let previous = {query: '', hits: entries};
  return rawQuery => {
    const query = normalizeSearchText(rawQuery);
    let hits = query.startsWith(previous.query) ? previous.hits : entries;
    for (const word of query.split(/\s+/).filter(Boolean)) {
      hits = hits.filter(entry => entry.text.includes(word));
    }
    previous = {query, hits};
    return hits.map(entry => entry.item);
  };
}
