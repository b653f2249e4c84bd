import {useTranslation} from 'react-i18next';
import {EmptyState, ListRow, ScrollScreen} from '../../components';
import type {SettingProblem} from '../../models/app-settings.model';
import {LanguageButton} from '../auth/components/language-button';

export function MissingSettingsScreen({
  problems,
}: {
  problems: SettingProblem[];
}) {
  const {t} = useTranslation('shell');
  return (
    <ScrollScreen isHeaderless isCentered>
      <EmptyState
        icon="settings-outline"
        tone="caution"
        title={t('missingSettings.title')}
        message={t('missingSettings.message')}
      />
      {problems.map(({name, reason}) => (
        <ListRow
          key={name}
          icon="key-outline"
          tone="caution"
          title={name}
          subtitle={t(`missingSettings.${reason}`)}
        />
      ))}
      <LanguageButton />
    </ScrollScreen>
  );
}
