import {useTranslation} from 'react-i18next';
import {Button} from '../../../components';
import {useSession} from '../../../hooks/use-session';
import {useSwitchCashier} from '../use-switch-cashier';

/** For every cashier, and for an owner on a phone where cashiers are signed in. */
export function SwitchCashierButton({onPinNeeded}: {onPinNeeded(): void}) {
  const {t} = useTranslation('shifts');
  const switchCashier = useSwitchCashier(onPinNeeded);
  const isSoleOwner = useSession(
    ({accounts, activeAccount}) =>
      accounts.length === 1 && activeAccount?.isOwner,
  );
  return isSoleOwner ? null : (
    <Button
      variant="tinted"
      size="small"
      icon="swap-horizontal"
      label={t('switch.action')}
      onPress={switchCashier}
    />
  );
}
