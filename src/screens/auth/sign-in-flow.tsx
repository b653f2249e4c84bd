import {useState} from 'react';
import {useRuntime} from '../../context/runtime.context';
import {selectLanguage} from '../../features/session.slice';
import {useAppSelector} from '../../hooks/use-redux';
import {AppError} from '../../utils/app-error';
import {CodeStep} from './components/code-step';
import {EmailStep} from './components/email-step';

/** Both refusals mean that a valid code was mailed moments ago. */
function isCodeAlreadySent(error: unknown): boolean {
  return (
    error instanceof AppError &&
    ['resendTooSoon', 'signInWait'].includes(error.code)
  );
}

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
  const [email, setEmail] = useState(initialEmail);
  const [step, setStep] = useState<'email' | 'code'>('email');

  function showCodeStep(recipient: string) {
    setEmail(recipient);
    setStep('code');
  }

  async function sendCode(recipient: string) {
    try {
      await runtime.requestCode(recipient, language);
    } catch (error) {
      if (!isCodeAlreadySent(error)) {
        throw error;
      }
    }
    showCodeStep(recipient);
  }

  if (step === 'email') {
    return (
      <EmailStep
        initialEmail={email}
        onSendCode={sendCode}
        onEnterCode={showCodeStep}
        onBack={onCancel}
      />
    );
  }
  return (
    <CodeStep
      email={email}
      onSubmit={code => runtime.verifyCode(email, code).then(onSignedIn)}
      onResend={() => runtime.requestCode(email, language)}
      onBack={() => setStep('email')}
    />
  );
}
