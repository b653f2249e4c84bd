import {useTranslation} from 'react-i18next';
import {PlainRow, SettingsGroup} from '../../../components';
import type {ApiResponse} from '../../../models/api.model';

export type DeletionPreview = ApiResponse<'previewAccountDeletion'>;

/** What deleting the account does to it and to each of its stores. */
export function DeletionEffects({
  email,
  preview,
}: {
  email: string;
  preview: DeletionPreview;
}) {
  const {t} = useTranslation('account');
  return (
    <SettingsGroup>
      <PlainRow
        icon="person-outline"
        tone="negative"
        title={email}
        subtitle={t('deletion.accountEffect')}
      />
      {preview.deletedStores.map(({storeId, storeName}) => (
        <PlainRow
          key={storeId}
          icon="trash-outline"
          tone="negative"
          title={storeName}
          subtitle={t('deletion.deletedStoreEffect')}
        />
      ))}
      {preview.keptStores.map(({storeId, storeName}) => (
        <PlainRow
          key={storeId}
          icon="storefront-outline"
          tone="positive"
          title={storeName}
          subtitle={t('deletion.keptStoreEffect')}
        />
      ))}
    </SettingsGroup>
  );
}
