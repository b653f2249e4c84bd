import {useState} from 'react';
import {useRuntime} from '../../context/runtime.context';
import {selectLanguage} from '../../features/session.slice';
import {useAppSelector} from '../../hooks/use-redux';
import {CodeStep} from './components/code-step';
import {EmailStep} from './components/email-step';

interface SignInFlowProps {
  initialEmail?: string;
  /** Adds a back button to the first step. */
  onCancel?(): void;
  onSignedIn?(): void;
}

/** Asks for an address, then for its code. Needs no navigator and no store. */
export function SignInFlow({
  initialEmail = '',
  onCancel,
  onSignedIn,
}: SignInFlowProps) {
  const runtime = useRuntime();
  const language = useAppSelector(selectLanguage);
  const [recipient, setRecipient] = useState<string>();
  const [isEditingEmail, setIsEditingEmail] = useState(false);

  async function submitEmail(email: string) {
    // Going back and forward again must not invalidate the code that was sent.
    if (email !== recipient) {
      await runtime.requestCode(email, language);
      setRecipient(email);
    }
    setIsEditingEmail(false);
  }

  if (recipient === undefined || isEditingEmail) {
    return (
      <EmailStep
        initialEmail={recipient ?? initialEmail}
        onSubmit={submitEmail}
        onBack={onCancel}
      />
    );
  }
  return (
    <CodeStep
      email={recipient}
      onSubmit={code => runtime.verifyCode(recipient, code).then(onSignedIn)}
      onResend={() => runtime.requestCode(recipient, language)}
      onBack={() => setIsEditingEmail(true)}
    />
  );
}
