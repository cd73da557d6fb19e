import { type ReactElement, useState } from 'react';

import type { SessionEndReason } from '../../session/Account';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';
import { SignInLayout } from './SignInLayout';

export function SignInFlow({ endReason }: { endReason: SessionEndReason | null }): ReactElement {
  const [{ email, isCodeSent }, setStep] = useState({ email: '', isCodeSent: false });
  return (
    <SignInLayout>
      {isCodeSent ? (
        <CodeStep email={email} onChangeEmail={() => setStep({ email, isCodeSent: false })} />
      ) : (
        <EmailStep
          initialEmail={email}
          endReason={endReason}
          onCodeSent={sentTo => setStep({ email: sentTo, isCodeSent: true })}
        />
      )}
    </SignInLayout>
  );
}
