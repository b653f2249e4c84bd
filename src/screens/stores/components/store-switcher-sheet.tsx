import {useTranslation} from 'react-i18next';
import {Button, OptionSheet} from '../../../components';
import {useNotice} from '../../../context/notice.context';
import {useRuntime} from '../../../context/runtime.context';
import {useSession} from '../../../hooks/use-session';

interface StoreSwitcherSheetProps {
  onAddStore?(): void;
  onClose(): void;
}

export function StoreSwitcherSheet({
  onAddStore,
  onClose,
}: StoreSwitcherSheetProps) {
  const {t} = useTranslation(['stores', 'shell']);
  const runtime = useRuntime();
  const {showError} = useNotice();
  const memberships = useSession(session => session.memberships);
  const activeStoreId = useSession(
    session => session.activeStore?.membership.storeId,
  );

  return (
    <OptionSheet
      title={t('switcher.title')}
      options={memberships.map(({storeId, storeName, role}) => ({
        value: storeId,
        label: storeName,
        description: t(`shell:roles.${role}`),
        icon: 'storefront-outline',
      }))}
      value={activeStoreId}
      onChange={storeId => runtime.switchStore(storeId).catch(showError)}
      onClose={onClose}
      footer={
        onAddStore && (
          <Button
            variant="tinted"
            icon="add"
            label={t('addStore')}
            onPress={() => {
              onClose();
              onAddStore();
            }}
          />
        )
      }
    />
  );
}
