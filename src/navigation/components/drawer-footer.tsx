import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Button} from '../../components';
import {useSignOut} from '../../hooks/use-sign-out';
import {SwitchCashierButton} from '../../screens/lock/components/switch-cashier-button';
import type {RouteName} from '../types';

/** The actions that change who is using the phone. */
export function DrawerFooter({
  onOpenRoute,
}: {
  onOpenRoute(name: RouteName): void;
}) {
  const {t} = useTranslation('auth');
  const {bottom} = useSafeAreaInsets();
  const signOut = useSignOut();
  return (
    <View className="border-t border-hairline" style={{paddingBottom: bottom}}>
      <View className="gap-2 p-3">
        <SwitchCashierButton onPinNeeded={() => onOpenRoute('SharePhone')} />
        <Button
          variant="tinted"
          tone="negative"
          size="small"
          icon="log-out-outline"
          label={t('signOut.action')}
          onPress={signOut}
        />
      </View>
    </View>
  );
}
