import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText, Icon, Touchable} from '../../components';
import {useAppNavigation} from '../../hooks/use-app-navigation';
import {useDisclosure} from '../../hooks/use-disclosure';
import {usePermission} from '../../hooks/use-permission';
import {useSession} from '../../hooks/use-session';
import {useStoreSettings} from '../../hooks/use-store-selector';
import {StoreSwitcherSheet} from '../../screens/stores/components/store-switcher-sheet';

interface HeaderTitleProps {
  title?: string;
  canSwitchStore: boolean;
}

/** The screen's title above the store's name, which opens the store switcher. */
export function HeaderTitle({title, canSwitchStore}: HeaderTitleProps) {
  const {t} = useTranslation('stores');
  const navigation = useAppNavigation();
  const storeName = useStoreSettings().name;
  const isOwner = usePermission('owner');
  const hasOtherStores = useSession(session => session.memberships.length > 1);
  const switcher = useDisclosure();
  const hasSwitcher = canSwitchStore && (isOwner || hasOtherStores);

  return (
    <View className="flex-1 items-start">
      <AppText
        role="heading"
        variant="rowTitle"
        tone="onFill"
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        className="max-w-full uppercase tracking-[1.2px]">
        {title}
      </AppText>
      {/* The padding extends the touch target over the title. */}
      <Touchable
        aria-label={hasSwitcher ? t('switcher.open', {storeName}) : undefined}
        onPress={hasSwitcher ? switcher.open : undefined}
        className="-mb-1 -mt-6 min-w-11 max-w-full flex-row items-center gap-1 pb-1 pt-6">
        <AppText
          variant="control"
          tone="onFill"
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          className="shrink">
          {storeName}
        </AppText>
        {hasSwitcher && <Icon name="chevron-down" size={14} tone="onFill" />}
      </Touchable>
      {switcher.isOpen && (
        <StoreSwitcherSheet
          onAddStore={
            isOwner ? () => navigation.navigate('AddStore') : undefined
          }
          onClose={switcher.close}
        />
      )}
    </View>
  );
}
