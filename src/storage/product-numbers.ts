import type {Postings} from './postings';
import {TABLES} from './tables';

// Totals name a product by a small integer, which is an eighth of the size of its
// id and parses faster. Each phone numbers products from 0 in the order in which
// it first posts them, so the numbers never leave the phone.

export function listIdsByNumber(
  numbers: ReadonlyMap<string, number>,
): string[] {
  const ids = new Array<string>(numbers.size).fill('');
  numbers.forEach((number, id) => {
    ids[number] = id;
  });
  return ids;
}

/** Returns a function that gives a product's number, and posts a new one where there is none. */
export function createNumberAllocator(
  storedNumbers: ReadonlyMap<string, number>,
  sharedPostings: Postings,
): (productId: string) => number {
  const newNumbers = new Map<string, number>();
  return productId => {
    let number = storedNumbers.get(productId) ?? newNumbers.get(productId);
    if (number === undefined) {
      number = storedNumbers.size + newNumbers.size;
      newNumbers.set(productId, number);
      sharedPostings.setValue(TABLES.productNumbers, productId, number);
    }
    return number;
  };
}
