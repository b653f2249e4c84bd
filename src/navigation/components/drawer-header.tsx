import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {AppText, Icon, Logo} from '../../components';
import {useStoreContext} from '../../context/store.context';
import {useStoreSettings} from '../../hooks/use-store-selector';
import {CashBadge} from '../../screens/shifts/components/cash-badge';
import type {RouteName} from '../types';

export function DrawerHeader({
  onOpenRoute,
}: {
  onOpenRoute(name: RouteName): void;
}) {
  const {t} = useTranslation('shell');
  const {top} = useSafeAreaInsets();
  const {access, userName} = useStoreContext();
  const storeName = useStoreSettings().name;
  return (
    <View className="bg-brand-fill" style={{paddingTop: top}}>
      <View className="items-start gap-3 p-5">
        <View className="flex-row items-center gap-3 self-stretch">
          <View className="rounded-stat bg-highlight p-1.5">
            <Logo size={52} />
          </View>
          <View className="flex-1">
            <AppText variant="heading" tone="onFill" numberOfLines={2}>
              {t('drawer.greeting', {name: userName})}
            </AppText>
            <AppText variant="control" tone="onFill">
              {t(`roles.${access.role}`)}
            </AppText>
          </View>
        </View>
        <View className="max-w-full flex-row items-center gap-2 rounded-full bg-shade px-3 py-1.5">
          <Icon name="storefront" size={14} tone="onFill" />
          <AppText
            variant="control"
            tone="onFill"
            numberOfLines={1}
            className="shrink">
            {storeName}
          </AppText>
        </View>
        <CashBadge onOpenRoute={onOpenRoute} />
      </View>
    </View>
  );
}
