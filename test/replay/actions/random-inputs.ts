import {addDays} from '../../../src/domain/day';
import {getToday} from '../../../src/services/store-context';
import {AppError} from '../../../src/utils/app-error';

export function createRandomInputs(context, random) {
  const {nextInt, nextBoolean} = random;
  const pickItem = items => {
    if (items.length === 0) {
      throw new AppError('nothingToPick', 'items is empty');
    }
    return random.pickItem(items);
  };
  const createOptional = (probability, create) =>
    nextBoolean(probability) ? create() : undefined;
  const createList = create => Array.from({length: nextInt(1, 3)}, create);
  const pickEntity = table =>
    pickItem(
      [...context.view.getTable(table).values()].sort((a, b) =>
        a.id < b.id ? -1 : 1,
      ),
    );
  const pickDay = () =>
    addDays(getToday(context), nextBoolean(0.4) ? -nextInt(1, 3) : 0);
  // Among the newest few, so that phones often act on the same record.
  const pickGroup = async (group, filter = undefined) => {
    const {at, id} = pickItem(
      (await context.view.readPage(group, {limit: 4, filter})).rows,
    );
    return {at, id};
  };
  const createQty = () =>
    nextBoolean(0.6) ? nextInt(1, 6) * 1000 : nextInt(1, 4000);
  const createAmount = () => nextInt(1, 30_000);

  return {
    nextInt,
    nextBoolean,
    pickItem,
    createOptional,
    createList,
    pickEntity,
    pickDay,
    pickGroup,
    createQty,
    createAmount,
  };
}
