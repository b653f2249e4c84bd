import DateTimePicker from '@react-native-community/datetimepicker';
import {useState} from 'react';
import {
  Pressable,
  StyleSheet,
  Text,
  TouchableOpacity,
  View,
} from 'react-native';
import {FullWindowOverlay} from 'react-native-screens';
import {COLORS, FONTS} from '../../../utils/theme';
import type {DatePickerDialogProps} from '../../date-picker';
import {getDateLimits, toDay, toLocalDate} from './picker-dates';

/** Not a Modal, because a stacked sheet has no view controller to present one. */
export function DatePickerDialog(props: DatePickerDialogProps) {
  const [day, setDay] = useState(props.day);
  const colors = COLORS[props.colorScheme];
  const actions = [
    {label: props.cancelLabel, onPress: props.onDismiss},
    {label: props.confirmLabel, onPress: () => props.onSelect(day)},
  ];

  return (
    <FullWindowOverlay>
      <View
        collapsable={false}
        onAccessibilityEscape={props.onDismiss}
        onStartShouldSetResponder={() => true}
        style={[styles.scrim, {backgroundColor: colors.scrim}]}>
        <Pressable
          accessible={false}
          onPress={props.onDismiss}
          style={StyleSheet.absoluteFill}
        />
        <View style={[styles.card, {backgroundColor: colors.surface}]}>
          <DateTimePicker
            mode="date"
            display="inline"
            value={toLocalDate(day)}
            {...getDateLimits(props)}
            locale={props.language}
            themeVariant={props.colorScheme}
            accentColor={colors.brandFill}
            onValueChange={(_event, date) => setDay(toDay(date))}
          />
          <View style={styles.actions}>
            {actions.map(({label, onPress}) => (
              <TouchableOpacity
                key={label}
                accessibilityRole="button"
                onPress={onPress}
                style={styles.action}>
                <Text style={[styles.actionLabel, {color: colors.brandInk}]}>
                  {label}
                </Text>
              </TouchableOpacity>
            ))}
          </View>
        </View>
      </View>
    </FullWindowOverlay>
  );
}

const styles = StyleSheet.create({
  scrim: {flex: 1, alignItems: 'center', justifyContent: 'center'},
  card: {borderRadius: 20, padding: 12},
  actions: {flexDirection: 'row', justifyContent: 'flex-end'},
  action: {minHeight: 44, justifyContent: 'center', paddingHorizontal: 16},
  actionLabel: {fontFamily: FONTS.bold, fontSize: 16},
});
