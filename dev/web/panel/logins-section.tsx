import {SAMPLE_LOGINS} from '../../sample-shop/logins';
import {Section} from '../../stand-ins/panel/section-parts';

export function LoginsSection({
  onEnterText,
}: {
  onEnterText(text: string): void;
}) {
  return (
    <Section title="Sample logins">
      <div className="device-row">
        {Object.values(SAMPLE_LOGINS).map(({email}) => (
          <button key={email} onClick={() => onEnterText(email)}>
            {email}
          </button>
        ))}
      </div>
      <p>
        Click one to type it into the phone. Any other address starts a new
        shop.
      </p>
    </Section>
  );
}
