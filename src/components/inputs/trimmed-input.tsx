import {View} from 'react-native';
import {useDraftText} from '../../hooks/use-draft-text';
import {Chip, ChipScroller} from '../controls/chip';
import {Input, type InputProps} from './input';

const MAX_SUGGESTION_COUNT = 12;

export interface TrimmedInputProps extends Omit<InputProps, 'value'> {
  value: string | null;
  /** Offered as chips under the box, narrowed by what is typed. */
  suggestions?: readonly string[];
}

/** An Input whose value has no leading or trailing whitespace. */
export function TrimmedInput({
  value,
  suggestions = [],
  className,
  onChange,
  ...inputProps
}: TrimmedInputProps) {
  const trimmedText = value ?? '';
  const [draftText, setDraft] = useDraftText(trimmedText);
  const matches = suggestions
    .filter(suggestion =>
      suggestion.toLowerCase().includes(trimmedText.toLowerCase()),
    )
    .slice(0, MAX_SUGGESTION_COUNT);

  function changeText(text: string) {
    setDraft({text, value: text.trim()});
    onChange(text.trim());
  }

  return (
    <View className={className}>
      <Input
        value={draftText ?? trimmedText}
        onChange={changeText}
        {...inputProps}
      />
      {matches.length > 0 && (
        <View className="pt-1">
          <ChipScroller>
            {matches.map(suggestion => (
              <Chip
                key={suggestion}
                label={suggestion}
                isSelected={suggestion === trimmedText}
                onPress={() => changeText(suggestion)}
              />
            ))}
          </ChipScroller>
        </View>
      )}
    </View>
  );
}
