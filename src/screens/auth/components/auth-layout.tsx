import type {PropsWithChildren, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText, Card, IconButton, ScrollScreen} from '../../../components';
import {useBackHandler} from '../../../hooks/use-back-handler';
import {CanvasStatusBar} from '../../startup/canvas-status-bar';
import {LanguageButton} from './language-button';

interface AuthLayoutProps extends PropsWithChildren {
  illustration: ReactNode;
  title: string;
  subtitle: ReactNode;
  onBack?(): void;
}

export function AuthLayout({
  illustration,
  title,
  subtitle,
  onBack,
  children,
}: AuthLayoutProps) {
  const {t} = useTranslation();
  useBackHandler(onBack !== undefined, () => onBack?.());
  return (
    <ScrollScreen
      isHeaderless
      isCentered
      toolbar={
        <View className="-mx-2 flex-row">
          {onBack && (
            <IconButton
              icon="arrow-back"
              label={t('actions.back')}
              onPress={onBack}
            />
          )}
          <View className="flex-1" />
          <LanguageButton />
        </View>
      }>
      <CanvasStatusBar />
      <View className="w-full max-w-md gap-6 self-center pb-10">
        <View className="items-center gap-1">
          {illustration}
          <AppText
            role="heading"
            variant="headline"
            className="mt-3 text-center">
            {title}
          </AppText>
          <AppText tone="muted" className="max-w-full text-center">
            {subtitle}
          </AppText>
        </View>
        <Card radius="large" padding="none" className="gap-4 p-5">
          {children}
        </Card>
      </View>
    </ScrollScreen>
  );
}
