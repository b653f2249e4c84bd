import {useState} from 'react';
import {
  Checkbox,
  Select,
  useObservableState,
} from '../../stand-ins/panel/section-parts';
import type {PhoneControls} from '../phone-controls';

const WIDTHS = ['360', '390', '800'];

export interface LoadedPhone {
  controls: PhoneControls;
  restart(): void;
  /** Replaces the text of the phone's last visible field, then presses Enter. */
  enterText(text: string): void;
}

function connectToPhone(phoneWindow: Window): LoadedPhone {
  const controls = phoneWindow.phoneControls;
  return {
    controls,
    restart: () => phoneWindow.location.reload(),
    enterText(text) {
      const field = [
        ...phoneWindow.document.querySelectorAll('input'),
      ].findLast(input => input.checkVisibility());
      field?.focus();
      field?.select();
      controls.hardwareScanner.scanCode(text);
    },
  };
}

function PhoneSwitches({phone: {controls, restart}}: {phone: LoadedPhone}) {
  const {isOnline} = useObservableState(controls.connectivity);
  return (
    <>
      <Checkbox
        label="Airplane mode"
        isChecked={!isOnline}
        onChange={isChecked => controls.connectivity.setOnline(!isChecked)}
      />
      <button onClick={restart}>Restart</button>
    </>
  );
}

interface PhoneFrameProps {
  phoneNumber: number;
  isSelected: boolean;
  onSelect(): void;
  onLoad(phone: LoadedPhone): void;
}

/** The app in an iframe, so that its window size and Modals are the phone's. */
export function PhoneFrame({
  phoneNumber,
  isSelected,
  onSelect,
  onLoad,
}: PhoneFrameProps) {
  const [width, setWidth] = useState('390');
  const [phone, setPhone] = useState<LoadedPhone>();
  const title = `Phone ${phoneNumber}`;

  function handleLoad(phoneWindow: Window) {
    const loadedPhone = connectToPhone(phoneWindow);
    phoneWindow.addEventListener('pointerdown', onSelect, {capture: true});
    setPhone(loadedPhone);
    onLoad(loadedPhone);
  }

  return (
    <section aria-label={title} aria-current={isSelected} className="phone">
      <div className="device-row">
        <Select
          label="Width"
          value={width}
          options={WIDTHS}
          onChange={setWidth}
        />
        {phone && <PhoneSwitches phone={phone} />}
      </div>
      <iframe
        title={title}
        width={width}
        src={`phone.html?phone=${phoneNumber}`}
        onLoad={event =>
          handleLoad(event.currentTarget.contentWindow as Window)
        }
      />
    </section>
  );
}
