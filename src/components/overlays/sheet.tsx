import type {PropsWithChildren, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useConfirmDiscard} from '../../hooks/use-confirm-discard';
import {AppText} from '../base/app-text';
import {Backdrop} from '../base/backdrop';
import {IconTile, type IconName} from '../base/icon';
import {SlideIn} from '../base/slide-in';
import type {Tone} from '../base/tone';
import {Button, IconButton, type ButtonProps} from '../controls/button';
import {AppModal} from './app-modal';

const MIN_TOP_GAP = 24;

const styles = StyleSheet.create({
  panel: {width: '100%', maxWidth: 600, flexShrink: 1},
  fullHeight: {flexGrow: 1},
});

export interface SheetProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** Asks before closing. */
  isDirty?: boolean;
  /** Fills the height and leaves scrolling and padding to a List child. */
  isFullHeight?: boolean;
  /** Pinned under the title: search and chips. */
  toolbar?: ReactNode;
  /** Pinned at the bottom, above the buttons of `action`. */
  footer?: ReactNode;
  /** The main button, shown beside Cancel. */
  action?: ButtonProps;
  onClose(): void;
}

/** A bottom sheet, open while mounted. */
export function Sheet({
  title,
  subtitle,
  icon,
  tone,
  isDirty,
  isFullHeight,
  toolbar,
  footer,
  action,
  onClose,
  children,
}: SheetProps) {
  const {t} = useTranslation();
  const {top, bottom} = useSafeAreaInsets();
  const confirmDiscard = useConfirmDiscard();

  function requestClose() {
    if (isDirty) {
      confirmDiscard().then(isConfirmed => isConfirmed && onClose());
    } else {
      onClose();
    }
  }

  return (
    <AppModal label={title} onClose={requestClose}>
      <View
        className="flex-1 items-center justify-end"
        style={{paddingTop: top + MIN_TOP_GAP}}>
        <Backdrop onPress={requestClose} />
        <SlideIn
          fromY={240}
          style={[styles.panel, isFullHeight && styles.fullHeight]}>
          <View
            className="-mx-px shrink grow overflow-hidden rounded-t-sheet border border-b-0 border-hairline bg-canvas"
            style={{paddingBottom: bottom}}>
            <View className="flex-row items-center gap-3 px-4 pb-2 pt-5">
              {icon && <IconTile name={icon} tone={tone} size="large" />}
              <View className="flex-1">
                <AppText role="heading" variant="title" numberOfLines={2}>
                  {title}
                </AppText>
                {!!subtitle && (
                  <AppText variant="control" tone="muted" numberOfLines={3}>
                    {subtitle}
                  </AppText>
                )}
              </View>
              <IconButton
                icon="close"
                label={t('actions.close')}
                className="-mr-1.5"
                onPress={requestClose}
              />
            </View>
            {!!toolbar && <View className="gap-2 px-4 py-1">{toolbar}</View>}
            {isFullHeight ? (
              <View className="flex-1">{children}</View>
            ) : (
              <ScrollView
                alwaysBounceVertical={false}
                keyboardShouldPersistTaps="handled"
                contentContainerClassName="gap-4 px-4 pb-4 pt-2">
                {children}
              </ScrollView>
            )}
            {(!!footer || action) && (
              <View className="gap-2 border-t border-hairline px-4 py-3">
                {footer}
                {action && (
                  <View className="flex-row gap-3">
                    <Button
                      variant="outlined"
                      label={t('actions.cancel')}
                      className="min-w-[32%]"
                      onPress={requestClose}
                    />
                    <Button className="flex-1" {...action} />
                  </View>
                )}
              </View>
            )}
          </View>
        </SlideIn>
      </View>
    </AppModal>
  );
}
