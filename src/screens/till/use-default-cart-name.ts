import {useTranslation} from 'react-i18next';
import {useFormat} from '../../context/format.context';

export function useDefaultCartName(): string {
  const {t} = useTranslation('till');
  const {formatTime, getNow} = useFormat();
  return t('held.defaultName', {time: formatTime(getNow())});
}
