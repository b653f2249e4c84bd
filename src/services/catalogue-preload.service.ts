import {TABLES} from '../storage/tables';
import {createTimeSlicer} from '../utils/time-slicing';
import {ACTIVE_INDEXES} from './catalogue-indexes';
import type {StoreContext} from './store-context';

/** Lets the screen draw first, and is shorter than a cashier takes to scan or type. */
const PRELOAD_DELAY_MS = 100;

/**
 * Parses and indexes, in time slices, what the first scan, keystroke and sale
 * need. Each of them does what remains of its own part if it comes sooner.
 */
export async function preloadCatalogue({view}: StoreContext): Promise<void> {
  const yieldIfBusy = createTimeSlicer();
  for (const table of [
    view.getLazyTable(TABLES.products),
    view.getLazyTable(TABLES.stockLevels),
  ]) {
    while (!table.isParsed()) {
      table.parseNextShard();
      await yieldIfBusy();
    }
  }
  view.getIndex(ACTIVE_INDEXES.barcode);
  await yieldIfBusy();
  view.getIndex(ACTIVE_INDEXES.search);
  await yieldIfBusy();
  view.getIndex(ACTIVE_INDEXES.sku);
}

/**
 * Schedules `preloadCatalogue` now and after each change to products, since a
 * bulk change drops the indexes. Returns the function that cancels this.
 */
export function scheduleCataloguePreload(context: StoreContext): () => void {
  const startTimer = () =>
    setTimeout(() => preloadCatalogue(context), PRELOAD_DELAY_MS);
  let timer = startTimer();
  const unsubscribe = context.view.subscribe(topics => {
    if (topics.has('products')) {
      clearTimeout(timer);
      timer = startTimer();
    }
  });
  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}
