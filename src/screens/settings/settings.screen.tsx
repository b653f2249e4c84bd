import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import appConfig from '../../../app.json';
import {AppText, Avatar, Button, ListRow, ScrollScreen} from '../../components';
import {useStoreContext} from '../../context/store.context';
import {usePermission} from '../../hooks/use-permission';
import {useSession} from '../../hooks/use-session';
import {useSignOut} from '../../hooks/use-sign-out';
import type {ScreenProps} from '../../navigation/types';
import {DisplayGroup} from './components/display-group';
import {PrinterGroup} from './components/printer-group';
import {StoreGroup} from './components/store-group';

export function SettingsScreen({navigation}: ScreenProps<'Settings'>) {
  const {t} = useTranslation(['settings', 'auth', 'shifts']);
  const {userName} = useStoreContext();
  const isOwner = usePermission('owner');
  const hasPin = useSession(session => session.activeAccount?.hasPin);
  const signOut = useSignOut();
  return (
    <ScrollScreen>
      <ListRow
        leading={<Avatar name={userName} />}
        title={userName}
        subtitle={isOwner ? t('account.ownerHint') : t('account.cashierHint')}
        onPress={() => navigation.navigate('Account')}
      />
      {hasPin && (
        <ListRow
          icon="keypad-outline"
          title={t('shifts:pin.change')}
          onPress={() => navigation.navigate('ChangePin')}
        />
      )}
      {isOwner && <StoreGroup />}
      <PrinterGroup />
      <DisplayGroup />
      <View className="gap-4 pt-2">
        <Button
          variant="tinted"
          tone="negative"
          icon="log-out-outline"
          label={t('auth:signOut.action')}
          onPress={signOut}
        />
        <AppText variant="caption" tone="muted" className="text-center">
          {t('version', {version: appConfig.version})}
        </AppText>
      </View>
    </ScrollScreen>
  );
}
