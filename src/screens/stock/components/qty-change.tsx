import {AppText, getSignTone} from '../../../components';
import {useFormat} from '../../../context/format.context';
import type {Quantity} from '../../../models/common.model';

/** A signed change of stock. */
export function QtyChange({value, unit}: {value: Quantity; unit?: string}) {
  const text = useFormat().formatQuantity(value, unit);
  return (
    <AppText variant="heading" tone={getSignTone(value)} isTabular>
      {value > 0 ? `+${text}` : text}
    </AppText>
  );
}
