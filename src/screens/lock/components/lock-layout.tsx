import type {PropsWithChildren, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StatusBar, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {AppText, IconButton, type IconAction} from '../../../components';
import {useAnnouncement} from '../../../hooks/use-announcement';
import {useBackHandler} from '../../../hooks/use-back-handler';

interface LockLayoutProps extends PropsWithChildren {
  illustration: ReactNode;
  title: string;
  subtitle: string;
  /** Shown opposite the back button. */
  action?: IconAction;
  onBack?(): void;
}

/** A brand-coloured screen with `children` on a panel within the thumb's reach. */
export function LockLayout({
  illustration,
  title,
  subtitle,
  action,
  onBack,
  children,
}: LockLayoutProps) {
  const {t} = useTranslation();
  const {top, bottom, left, right} = useSafeAreaInsets();
  useAnnouncement(title);
  useBackHandler(onBack !== undefined, () => onBack?.());
  return (
    <View
      className="flex-1 bg-brand-fill"
      style={{paddingTop: top, paddingLeft: left, paddingRight: right}}>
      <StatusBar barStyle="light-content" />
      <ScrollView bounces={false} contentContainerClassName="grow">
        <View className="w-full max-w-md grow items-center justify-center gap-1 self-center p-6">
          <View className="mb-2 rounded-sheet bg-highlight p-2.5">
            {illustration}
          </View>
          <AppText
            role="heading"
            variant="title"
            tone="onFill"
            numberOfLines={2}
            className="text-center">
            {title}
          </AppText>
          <AppText tone="onFill" className="text-center">
            {subtitle}
          </AppText>
        </View>
        {onBack && (
          <IconButton
            isOnFill
            icon="arrow-back"
            label={t('actions.back')}
            className="absolute left-2 top-2"
            onPress={onBack}
          />
        )}
        {action && (
          <IconButton isOnFill className="absolute right-2 top-2" {...action} />
        )}
        <View
          className="rounded-t-sheet bg-canvas"
          style={{paddingBottom: bottom}}>
          <View className="w-full max-w-md gap-2 self-center px-4 pb-4 pt-6">
            {children}
          </View>
        </View>
      </ScrollView>
    </View>
  );
}
