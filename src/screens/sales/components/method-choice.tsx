import {useState} from 'react';
import {View} from 'react-native';
import {Chip, FieldFrame} from '../../../components';
import {useStoreSelector} from '../../../hooks/use-store-selector';
import {CASH_METHOD_ID} from '../../../models/settings.model';
import {listActivePaymentMethods} from '../../../services/payment-method.service';
import {METHOD_ICONS} from '../../payment/method-icons';

/** Holds one active payment method: `preferredId` if it is active, else the first. */
export function useMethodChoice({
  preferredId,
  excludedId,
}: {
  preferredId?: string;
  excludedId?: string;
}) {
  const methods = useStoreSelector(listActivePaymentMethods, [
    'paymentMethods',
  ]).filter(({id}) => id !== excludedId);
  const [selectedId, selectMethod] = useState(preferredId);
  const method = methods.find(({id}) => id === selectedId) ?? methods[0];
  return {methods, methodId: method?.id ?? CASH_METHOD_ID, selectMethod};
}

interface MethodChoiceProps {
  label: string;
  choice: ReturnType<typeof useMethodChoice>;
}

export function MethodChoice({label, choice}: MethodChoiceProps) {
  return (
    <FieldFrame label={label}>
      <View
        role="radiogroup"
        aria-label={label}
        className="flex-1 flex-row flex-wrap">
        {choice.methods.map(({id, name, type}) => (
          <Chip
            key={id}
            className="mr-2"
            role="radio"
            aria-checked={id === choice.methodId}
            label={name}
            icon={METHOD_ICONS[type]}
            isSelected={id === choice.methodId}
            onPress={() => choice.selectMethod(id)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}
