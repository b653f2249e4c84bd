import {useTranslation} from 'react-i18next';
import {AppText, Icon, Touchable} from '../../../components';
import {useAppNavigation} from '../../../hooks/use-app-navigation';

/** Leads an owner to the `count` records that wait for approval. */
export function HandoverNotice({count}: {count: number}) {
  const {t} = useTranslation('sync');
  const navigation = useAppNavigation();
  return (
    <Touchable
      onPress={() => navigation.navigate('Handovers')}
      className="min-h-11 flex-row items-center gap-2.5 rounded-button bg-caution-wash p-3">
      <Icon name="file-tray-full" tone="caution" />
      <AppText variant="bodyStrong" tone="caution" className="flex-1">
        {t('handovers.notice', {count})}
      </AppText>
      <Icon name="chevron-forward" size={18} tone="caution" />
    </Touchable>
  );
}
