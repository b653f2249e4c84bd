import type {Product} from '../../models/product.model';
import type {Postings} from '../postings';
import {TABLES} from '../tables';

/** Lets the till draw its category chips and choose its tile layout without parsing the catalogue. */
export function projectProductCounts(
  {archived, category, photoId}: Product,
  postings: Postings,
): void {
  if (archived) {
    return;
  }
  if (category !== null) {
    postings.addBalance(TABLES.categorySizes, category, 1);
  }
  postings.addBalance(
    TABLES.photoCounts,
    photoId === null ? 'withoutPhoto' : 'withPhoto',
    1,
  );
}
