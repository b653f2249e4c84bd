import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText, Card, IconButton} from '../../../components';

interface LineCardProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  onRemove(): void;
}

/** One removable line of a form; `children` are its fields. */
export function LineCard({title, subtitle, onRemove, children}: LineCardProps) {
  const {t} = useTranslation('products');
  return (
    <Card
      role="group"
      aria-label={title}
      padding="none"
      className="gap-2 px-3 pb-3 pt-1">
      <View className="flex-row items-center gap-2">
        <View className="flex-1 pt-1">
          <AppText variant="rowTitle" numberOfLines={2}>
            {title}
          </AppText>
          {!!subtitle && (
            <AppText variant="caption" tone="muted">
              {subtitle}
            </AppText>
          )}
        </View>
        <IconButton
          icon="trash-outline"
          tone="negative"
          label={t('form.removeLine', {name: title})}
          className="-mr-2"
          onPress={onRemove}
        />
      </View>
      {children}
    </Card>
  );
}
