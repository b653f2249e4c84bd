import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Icon} from '../base/icon';
import type {Option, OptionValue, SingleChoiceProps} from '../controls/option';
import {SearchBar} from '../controls/search-bar';
import {ListRow} from '../display/list-row';
import {EmptyState, NoResultsState} from '../feedback/empty-state';
import {List} from '../lists/list';
import {Sheet, type SheetProps} from './sheet';

const MAX_OPTIONS_WITHOUT_SEARCH = 8;

type OptionSheetProps<Value extends OptionValue> = SingleChoiceProps<Value> &
  Pick<SheetProps, 'title' | 'subtitle' | 'footer' | 'onClose'>;

/** One choice from a list, with search when the list is long. */
export function OptionSheet<Value extends OptionValue>({
  options,
  value,
  onChange,
  ...sheetProps
}: OptionSheetProps<Value>) {
  const {t} = useTranslation();
  const [searchText, setSearchText] = useState('');

  function renderOption(option: Option<Value>) {
    const isSelected = option.value === value;
    return (
      <ListRow
        role="radio"
        aria-checked={isSelected}
        title={option.label}
        subtitle={option.description}
        icon={option.icon}
        isSelected={isSelected}
        trailing={
          <Icon
            name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
            tone={isSelected ? 'brand' : 'muted'}
            size={22}
          />
        }
        onPress={() => {
          sheetProps.onClose();
          onChange(option.value);
        }}
      />
    );
  }

  if (options.length <= MAX_OPTIONS_WITHOUT_SEARCH) {
    return (
      <Sheet {...sheetProps}>
        <View className="gap-2">
          {options.map(option => (
            <View key={option.value}>{renderOption(option)}</View>
          ))}
          {options.length === 0 && (
            <EmptyState
              icon="file-tray-outline"
              title={t('states.noOptions')}
            />
          )}
        </View>
      </Sheet>
    );
  }

  const searchTerm = searchText.trim().toLowerCase();
  const matchingOptions = options.filter(({label, description = ''}) =>
    `${label} ${description}`.toLowerCase().includes(searchTerm),
  );
  return (
    <Sheet
      isFullHeight
      toolbar={<SearchBar value={searchText} onChange={setSearchText} />}
      {...sheetProps}>
      <List
        items={matchingOptions}
        getKey={option => String(option.value)}
        renderItem={renderOption}
        empty={<NoResultsState />}
      />
    </Sheet>
  );
}
