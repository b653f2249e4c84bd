import {useState, type CSSProperties} from 'react';
import {Modal} from 'react-native';
import type {
  DatePicker,
  DatePickerDialogProps,
} from '../../../src/devices/date-picker';

const styles = {
  scrim: {
    flex: 1,
    display: 'grid',
    placeItems: 'center',
    background: 'rgb(0 0 0 / 60%)',
  },
  form: {
    display: 'grid',
    gridTemplateColumns: '1fr 1fr',
    gap: 12,
    width: 280,
    padding: 20,
    borderRadius: 24,
    background: 'Canvas',
    color: 'CanvasText',
    font: '16px system-ui',
  },
  control: {
    minHeight: 48,
    padding: '0 12px',
    border: '1px solid GrayText',
    borderRadius: 12,
    font: 'inherit',
  },
} satisfies Record<string, CSSProperties>;

function Dialog(props: DatePickerDialogProps) {
  const [day, setDay] = useState(props.day);
  return (
    <Modal
      transparent
      aria-label="Date picker"
      onRequestClose={props.onDismiss}>
      <div style={styles.scrim}>
        <form
          data-testid="date-picker"
          style={{...styles.form, colorScheme: props.colorScheme}}
          onSubmit={event => {
            event.preventDefault();
            props.onSelect(day);
          }}>
          <input
            type="date"
            aria-label="Picked date"
            required
            value={day}
            min={props.minimumDay}
            max={props.maximumDay}
            onChange={event => setDay(event.target.value)}
            style={{...styles.control, gridColumn: 'span 2'}}
          />
          <button
            type="button"
            style={styles.control}
            onClick={props.onDismiss}>
            {props.cancelLabel}
          </button>
          <button type="submit" style={styles.control}>
            {props.confirmLabel}
          </button>
        </form>
      </div>
    </Modal>
  );
}

export const browserDatePicker: DatePicker = {Dialog};
