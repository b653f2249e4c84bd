import {useTranslation} from 'react-i18next';
import {SettingsGroup} from '../../../components';
import {
  selectLanguage,
  selectThemeMode,
  setLanguage,
  setThemeMode,
} from '../../../features/session.slice';
import {useAppDispatch, useAppSelector} from '../../../hooks/use-redux';
import {ChoiceRow} from './choice-row';

const LANGUAGES = ['id', 'en'] as const;
const THEME_OPTIONS = [
  {value: 'system', icon: 'phone-portrait-outline'},
  {value: 'light', icon: 'sunny-outline'},
  {value: 'dark', icon: 'moon-outline'},
] as const;

export function DisplayGroup() {
  const {t} = useTranslation(['settings', 'auth']);
  const dispatch = useAppDispatch();
  const language = useAppSelector(selectLanguage);
  const themeMode = useAppSelector(selectThemeMode);
  return (
    <SettingsGroup title={t('display.title')}>
      <ChoiceRow
        icon="globe-outline"
        title={t('display.language')}
        options={LANGUAGES.map(value => ({
          value,
          label: t('auth:languageName', {lng: value}),
        }))}
        value={language}
        onChange={value => dispatch(setLanguage(value))}
      />
      <ChoiceRow
        icon="contrast-outline"
        title={t('display.theme')}
        options={THEME_OPTIONS.map(option => ({
          ...option,
          label: t(`display.themes.${option.value}`),
        }))}
        value={themeMode}
        onChange={value => dispatch(setThemeMode(value))}
      />
    </SettingsGroup>
  );
}
