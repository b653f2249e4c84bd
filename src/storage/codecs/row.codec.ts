import type {Position} from '../../models/common.model';
import type {PageDictionary} from '../page-dictionary';

/**
 * Stores a row as an array without field names. The page stores `at`. A codec
 * puts the fields that it does not name in the dictionary, so it loses none.
 */
export interface RowCodec<
  Row,
  Stored extends readonly unknown[] = readonly unknown[],
> {
  encode(row: Row, dictionary: PageDictionary): Stored;
  decode(at: number, stored: Stored, dictionary: PageDictionary): Row;
}

/** Gives `decode` the type that `encode` returns. */
export function defineCodec<Row, const Stored extends readonly unknown[]>(
  codec: RowCodec<Row, Stored>,
): RowCodec<Row, Stored> {
  return codec;
}

/** For lists that are too small to repay a codec of their own. */
export function createDefaultCodec<Row extends Position>(): RowCodec<Row> {
  return defineCodec({
    encode: ({at, id, ...others}: Row, dictionary) => [
      id,
      dictionary.add(others),
    ],
    decode: (at, [id, others], dictionary) =>
      ({at, id, ...dictionary.get(others)}) as Row,
  });
}

/** For rows whose `id` is empty. */
export const TIME_CODEC: RowCodec<Position> = {
  encode: () => [],
  decode: at => ({at, id: ''}),
};

export const POSITION_CODEC = defineCodec({
  encode: ({id}: Position) => [id],
  decode: (at, [id]) => ({at, id}),
});
