import type {PropsWithChildren, ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {AppText} from '../base/app-text';
import {IconTile, type IconName} from '../base/icon';
import {SlideIn} from '../base/slide-in';
import type {Tone} from '../base/tone';

const styles = StyleSheet.create({
  panel: {width: '100%', maxWidth: 400, flexShrink: 1},
});

export interface DialogPanelProps extends PropsWithChildren {
  title: string;
  message?: string;
  icon?: IconName;
  tone?: Tone;
  /** Buttons, stacked under the content. */
  footer: ReactNode;
}

export function DialogPanel({
  title,
  message,
  icon,
  tone,
  footer,
  children,
}: DialogPanelProps) {
  const {top, bottom} = useSafeAreaInsets();
  return (
    <View
      className="flex-1 items-center justify-center p-6"
      style={{marginTop: top, marginBottom: bottom}}>
      <SlideIn fromY={24} style={styles.panel}>
        <View className="shrink rounded-dialog border border-hairline bg-surface">
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerClassName="gap-4 px-5 pb-5 pt-6">
            <View className="items-center gap-2">
              {icon && <IconTile name={icon} tone={tone} size="large" />}
              <AppText role="heading" variant="stat" className="text-center">
                {title}
              </AppText>
              {!!message && (
                <AppText tone="muted" className="text-center">
                  {message}
                </AppText>
              )}
            </View>
            {children}
          </ScrollView>
          <View className="gap-2 px-5 pb-5">{footer}</View>
        </View>
      </SlideIn>
    </View>
  );
}
