import {getRecordId} from '../../domain/position';
import type {SparseFigures} from '../../domain/shift-figures';
import type {BookRow, DrawerRow} from '../lists';
import {defineCodec} from './row.codec';

export const BOOK_ROW_CODEC = defineCodec({
  encode({at, id, amount, label, source, ...others}: BookRow, dictionary) {
    // Most rows are a part of the record that is their source.
    const isOwnSource = source.at === at && source.id === getRecordId(id);
    const otherSource = isOwnSource ? null : source;
    return [
      id,
      amount,
      label,
      dictionary.add([source.group, otherSource, dictionary.add(others)]),
    ];
  },
  decode(at, [id, amount, label, shared], dictionary) {
    const [group, otherSource, others] = dictionary.get(shared);
    const source = otherSource ?? {at, id: getRecordId(id), group};
    return {at, id, amount, label, source, ...dictionary.get(others)};
  },
});

export const DRAWER_ROW_CODEC = defineCodec({
  encode: ({id, figures}: DrawerRow, dictionary) => [
    id,
    dictionary.add(Object.keys(figures) as (keyof SparseFigures)[]),
    Object.values(figures),
  ],
  decode(at, [id, names, amounts], dictionary) {
    const figures: SparseFigures = {};
    dictionary.get(names).forEach((name, index) => {
      figures[name] = amounts[index];
    });
    return {at, id, figures};
  },
});
