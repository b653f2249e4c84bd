import {HardwareScannerInput} from '../../../components';
import {useProductScan} from '../use-product-scan';
import type {ProductSelectionProps} from './product-picker-sheet';

/** Selects products with a hardware scanner. Keep it outside a ScrollView, which scrolls to a focused input. */
export function HardwareProductScanner({
  isEligible,
  onSelect,
}: ProductSelectionProps) {
  const {scanCode, choiceSheet} = useProductScan(isEligible, onSelect);
  return (
    <>
      <HardwareScannerInput onScan={scanCode} />
      {choiceSheet}
    </>
  );
}
