import {useTranslation} from 'react-i18next';
import {IconButton, SelectInput} from '../../../components';
import {useDisclosure} from '../../../hooks/use-disclosure';
import {useStoreSelector} from '../../../hooks/use-store-selector';
import {searchSuppliers} from '../../../services/supplier.service';
import {SupplierSheet} from './supplier-sheet';

interface SupplierInputProps {
  value: string | null;
  onChange(supplierId: string | null): void;
}

/** Picks a supplier or none, or adds a new one. */
export function SupplierInput({value, onChange}: SupplierInputProps) {
  const {t} = useTranslation('purchases');
  const sheet = useDisclosure();
  const suppliers = useStoreSelector(
    context => searchSuppliers(context, ''),
    ['suppliers'],
  );
  return (
    <>
      <SelectInput<string | null>
        label={t('supplier')}
        options={[
          {value: null, label: t('noSupplier')},
          ...suppliers.map(({id, name, address}) => ({
            value: id,
            label: name,
            description: address,
          })),
        ]}
        value={value}
        onChange={onChange}
        accessory={
          <IconButton
            icon="add"
            variant="tinted"
            tone="brand"
            label={t('suppliers.add')}
            onPress={sheet.open}
          />
        }
      />
      {sheet.isOpen && (
        <SupplierSheet onSaved={onChange} onClose={sheet.close} />
      )}
    </>
  );
}
