import {findPartitionIndex} from '../utils/binary-search';

/** Lower case, with no accents, and with a space for each control character. */
export function normalizeSearchText(text: string): string {
  const lowerCase = text.toLowerCase();
  // On Android, Hermes calls into Java for each `normalize`.
  return /^[ -~]*$/.test(lowerCase)
    ? lowerCase
    : lowerCase
        .normalize('NFKD')
        .replace(/[\u0300-\u036f]/g, '')
        .replace(/[^ -\uffff]/g, ' ');
}

interface SearchEntry<Item> {
  item: Item;
  text: string;
  id: string;
}

function compareEntries(a: SearchEntry<unknown>, b: SearchEntry<unknown>) {
  if (a.text !== b.text) {
    return a.text < b.text ? -1 : 1;
  }
  return a.id < b.id ? -1 : Number(a.id > b.id);
}

/** Items in the order of their normalized texts. */
export class SearchIndex<Item> {
  private readonly entries: SearchEntry<Item>[];
  /** The items of `entries`, so that listing all of them is one copy. */
  private readonly items: Item[];
  private previous: {query: string; hits: SearchEntry<Item>[]} | undefined;

  /** `getId` orders items with equal texts. Without it they keep their given order. */
  constructor(
    items: Iterable<Item>,
    private readonly getText: (item: Item) => string,
    private readonly getId: (item: Item) => string = () => '',
  ) {
    this.entries = Array.from(items, item => this.createEntry(item));
    this.entries.sort(compareEntries);
    this.items = this.entries.map(entry => entry.item);
  }

  /**
   * Returns the items whose text holds every word of `rawQuery`. A query that
   * extends the previous one searches only the previous hits.
   */
  findItems(rawQuery: string): Item[] {
    const query = normalizeSearchText(rawQuery);
    const words = query.split(/\s+/).filter(Boolean);
    if (words.length === 0) {
      return this.items.slice();
    }
    const {previous} = this;
    let hits =
      previous && query.startsWith(previous.query)
        ? previous.hits
        : this.entries;
    for (const word of words) {
      hits = hits.filter(entry => entry.text.includes(word));
    }
    this.previous = {query, hits};
    return hits.map(entry => entry.item);
  }

  addItem(item: Item): void {
    const entry = this.createEntry(item);
    const index = this.findEntryIndex(entry);
    this.entries.splice(index, 0, entry);
    this.items.splice(index, 0, item);
    this.previous = undefined;
  }

  /** `item` must be in the index, and its text and id must identify it. */
  removeItem(item: Item): void {
    const index = this.findEntryIndex(this.createEntry(item));
    this.entries.splice(index, 1);
    this.items.splice(index, 1);
    this.previous = undefined;
  }

  private createEntry(item: Item): SearchEntry<Item> {
    const text = normalizeSearchText(this.getText(item));
    return {item, text, id: this.getId(item)};
  }

  private findEntryIndex(entry: SearchEntry<Item>): number {
    return findPartitionIndex(
      this.entries,
      other => compareEntries(other, entry) < 0,
    );
  }
}

export type TextSearch<Item> = (query: string) => Item[];

/** Returns `findItems` of a `SearchIndex` that never changes. */
export function createTextSearch<Item>(
  items: Iterable<Item>,
  getText: (item: Item) => string,
): TextSearch<Item> {
  const index = new SearchIndex(items, getText);
  return query => index.findItems(query);
}
