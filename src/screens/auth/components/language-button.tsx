import {useTranslation} from 'react-i18next';
import {Button} from '../../../components';
import {selectLanguage, setLanguage} from '../../../features/session.slice';
import {useAppDispatch, useAppSelector} from '../../../hooks/use-redux';

/** Switches to the other language, and is labelled in that language. */
export function LanguageButton() {
  const {t} = useTranslation('auth');
  const dispatch = useAppDispatch();
  const otherLanguage = useAppSelector(selectLanguage) === 'id' ? 'en' : 'id';
  return (
    <Button
      variant="plain"
      size="small"
      icon="globe-outline"
      label={t('languageName', {lng: otherLanguage})}
      onPress={() => dispatch(setLanguage(otherLanguage))}
    />
  );
}
