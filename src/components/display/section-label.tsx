import type {PropsWithChildren} from 'react';
import {View} from 'react-native';
import {joinClassNames} from '../../utils/class-names';
import type {Action} from '../base/action';
import {AppText} from '../base/app-text';
import {Button} from '../controls/button';

interface SectionLabelProps {
  title: string;
  action?: Action;
  className?: string;
}

export function SectionLabel({title, action, className}: SectionLabelProps) {
  return (
    <View className={joinClassNames('flex-row items-center gap-2', className)}>
      <View className="h-3.5 w-1 rounded-full bg-brand-fill" />
      <AppText role="heading" variant="label" tone="muted" className="flex-1">
        {title}
      </AppText>
      {action && (
        <Button variant="plain" size="small" className="-mr-3" {...action} />
      )}
    </View>
  );
}

/** A SectionLabel above its content. */
export function Section({
  className,
  children,
  ...labelProps
}: PropsWithChildren<SectionLabelProps>) {
  return (
    <View className={className}>
      <SectionLabel
        className={labelProps.action ? undefined : 'pb-3 pt-2'}
        {...labelProps}
      />
      <View className="gap-2.5">{children}</View>
    </View>
  );
}
