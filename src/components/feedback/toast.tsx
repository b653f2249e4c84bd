import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useNotice, type ToastOptions} from '../../context/notice.context';
import {useAnnouncement} from '../../hooks/use-announcement';
import {joinClassNames} from '../../utils/class-names';
import {SHADOWS} from '../../utils/theme';
import {AppText} from '../base/app-text';
import {IconTile, TONE_ICONS} from '../base/icon';
import {SlideIn} from '../base/slide-in';
import {FILL_CLASSES, type Tone} from '../base/tone';
import {Button} from '../controls/button';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 6000;

const KIND_TONES: Record<ToastOptions['kind'], Tone> = {
  success: 'positive',
  error: 'negative',
  warning: 'caution',
  info: 'brand',
};

const styles = StyleSheet.create({
  passThrough: {pointerEvents: 'none'},
  interactive: {pointerEvents: 'box-none'},
});

/** Sits at the top, clear of the keyboard and of each screen's main button. */
export function Toast({toast}: {toast: ToastOptions}) {
  const {t} = useTranslation();
  const {top} = useSafeAreaInsets();
  const {dismissToast} = useNotice();
  const {kind, message, action} = toast;
  const tone = KIND_TONES[kind];
  useAnnouncement(message);

  useEffect(() => {
    const isLong = toast.kind === 'error' || toast.action !== undefined;
    const timer = setTimeout(
      dismissToast,
      isLong ? LONG_DURATION_MS : SHORT_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast, dismissToast]);

  return (
    <View
      className="absolute w-full max-w-md self-center px-3 pt-2"
      style={[{top}, action ? styles.interactive : styles.passThrough]}>
      <SlideIn fromY={-80}>
        <View
          role="alert"
          style={SHADOWS.floating}
          className="flex-row overflow-hidden rounded-card border border-hairline bg-surface">
          <View className={joinClassNames('w-[5px]', FILL_CLASSES[tone])} />
          <View className="flex-1 flex-row items-center gap-3 p-2.5">
            <IconTile name={TONE_ICONS[tone]} tone={tone} />
            <View className="flex-1">
              <AppText variant="label" tone={tone}>
                {t(`notice.${kind}`)}
              </AppText>
              <AppText variant="control">{message}</AppText>
            </View>
            {action && (
              <Button
                variant="tinted"
                size="small"
                label={action.label}
                onPress={() => {
                  dismissToast();
                  return action.onPress();
                }}
              />
            )}
          </View>
        </View>
      </SlideIn>
    </View>
  );
}
