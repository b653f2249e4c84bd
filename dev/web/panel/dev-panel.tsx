import {useState} from 'react';
import {DeviceSections} from '../../stand-ins/panel/device-sections';
import {LoginsSection} from './logins-section';
import {MailSection} from './mail-section';
import {PhoneFrame, type LoadedPhone} from './phone-frame';

export function DevPanel() {
  const [phoneNumbers, setPhoneNumbers] = useState([1]);
  const [selectedNumber, setSelectedNumber] = useState(1);
  const [phones, setPhones] = useState<Record<number, LoadedPhone>>({});
  const selectedPhone = phones[selectedNumber];
  const hasSecondPhone = phoneNumbers.length > 1;

  function toggleSecondPhone() {
    setPhoneNumbers(hasSecondPhone ? [1] : [1, 2]);
    setSelectedNumber(hasSecondPhone ? 1 : 2);
  }

  return (
    <main>
      {phoneNumbers.map(phoneNumber => (
        <PhoneFrame
          key={phoneNumber}
          phoneNumber={phoneNumber}
          isSelected={hasSecondPhone && phoneNumber === selectedNumber}
          onSelect={() => setSelectedNumber(phoneNumber)}
          onLoad={phone =>
            setPhones(loadedPhones => ({...loadedPhones, [phoneNumber]: phone}))
          }
        />
      ))}
      <aside>
        <header className="device-row">
          <h1>Lacinota dev panel</h1>
          <button onClick={toggleSecondPhone}>
            {hasSecondPhone ? 'Close the second phone' : 'Open a second phone'}
          </button>
        </header>
        {hasSecondPhone && (
          <p>
            These controls drive phone {selectedNumber}. Click a phone to select
            it.
          </p>
        )}
        {selectedPhone && (
          <>
            <LoginsSection onEnterText={selectedPhone.enterText} />
            <MailSection onEnterText={selectedPhone.enterText} />
            <DeviceSections controls={selectedPhone.controls} />
          </>
        )}
      </aside>
    </main>
  );
}
