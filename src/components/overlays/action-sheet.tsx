import {useAsyncAction} from '../../hooks/use-async-action';
import type {IconAction} from '../base/action';
import {PlainRow} from '../display/list-row';
import {SettingsGroup} from '../display/settings-group';
import {Sheet, type SheetProps} from './sheet';

interface ActionSheetProps extends Pick<
  SheetProps,
  'title' | 'subtitle' | 'onClose'
> {
  actions: readonly (IconAction & {description?: string})[];
}

/** A menu that closes when an action is chosen. */
export function ActionSheet({actions, ...sheetProps}: ActionSheetProps) {
  const {run} = useAsyncAction((action: IconAction) => {
    sheetProps.onClose();
    return action.onPress();
  });
  return (
    <Sheet {...sheetProps}>
      <SettingsGroup>
        {actions.map(action => (
          <PlainRow
            key={action.label}
            title={action.label}
            subtitle={action.description}
            icon={action.icon}
            tone={action.tone}
            onPress={() => run(action)}
          />
        ))}
      </SettingsGroup>
    </Sheet>
  );
}
