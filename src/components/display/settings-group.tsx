import {
  Children,
  Fragment,
  isValidElement,
  type PropsWithChildren,
} from 'react';
import {View} from 'react-native';
import {AppText} from '../base/app-text';
import {Icon} from '../base/icon';
import {Card, Divider} from './card';
import {PlainRow, type RowProps} from './list-row';
import {Section} from './section-label';

/** One card of rows, with a divider between its direct children. */
export function SettingsGroup({
  title,
  children,
}: PropsWithChildren<{title?: string}>) {
  const card = (
    <Card padding="none">
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider className="mx-3" />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
  return title ? <Section title={title}>{card}</Section> : card;
}

/** A row of a SettingsGroup. `value` is the current choice. */
export function SettingsRow({value, ...rowProps}: RowProps & {value?: string}) {
  const trailing = !!value && (
    <View className="max-w-full flex-row items-center gap-1">
      <AppText tone="muted" numberOfLines={2} className="shrink text-right">
        {value}
      </AppText>
      {rowProps.onPress && (
        <Icon name="chevron-forward" size={18} tone="muted" />
      )}
    </View>
  );
  return <PlainRow trailing={trailing} {...rowProps} />;
}
