import {AppText} from '../../../components';
import {useFormat} from '../../../context/format.context';
import type {Quantity} from '../../../models/common.model';
import {getChangeTone} from '../entry-labels';

/** A signed change of stock. */
export function QtyChange({value, unit}: {value: Quantity; unit?: string}) {
  const text = useFormat().formatQuantity(value, unit);
  return (
    <AppText variant="heading" tone={getChangeTone(value)} isTabular>
      {value > 0 ? `+${text}` : text}
    </AppText>
  );
}
