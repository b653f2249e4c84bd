import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useNotice, type ConfirmOptions} from '../../context/notice.context';
import {useAnnouncement} from '../../hooks/use-announcement';
import {useBackHandler} from '../../hooks/use-back-handler';
import {dismissSoftKeyboard} from '../../utils/keyboard';
import {Button} from '../controls/button';
import {DialogPanel} from './dialog-panel';

export function Confirmation({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
}: ConfirmOptions) {
  const {t} = useTranslation();
  const {resolveConfirmation} = useNotice();
  const tone = isDestructive ? 'negative' : 'brand';
  useBackHandler(true, () => resolveConfirmation(false));
  useAnnouncement(title);
  useEffect(dismissSoftKeyboard, []);

  return (
    <View
      role="alertdialog"
      aria-modal
      aria-label={title}
      className="absolute inset-0 bg-scrim">
      <DialogPanel
        title={title}
        message={message}
        tone={tone}
        icon={isDestructive ? 'warning-outline' : 'help'}
        footer={
          <>
            <Button
              label={confirmLabel ?? t('actions.confirm')}
              tone={tone}
              onPress={() => resolveConfirmation(true)}
            />
            <Button
              label={cancelLabel ?? t('actions.cancel')}
              variant="outlined"
              onPress={() => resolveConfirmation(false)}
            />
          </>
        }
      />
    </View>
  );
}
