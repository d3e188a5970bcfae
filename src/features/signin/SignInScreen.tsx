import { useState } from 'react';
import { AddressStep } from './components/AddressStep';
import { CodeStep } from './components/CodeStep';

export function SignInScreen() {
  const [{ email, codeSent }, setProgress] = useState({ email: '', codeSent: false });
  return codeSent ? (
    <CodeStep email={email} onChangeAddress={() => setProgress({ email, codeSent: false })} />
  ) : (
    <AddressStep email={email} onSent={(sentTo) => setProgress({ email: sentTo, codeSent: true })} />
  );
}
