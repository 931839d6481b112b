import { type ReactNode, useState } from 'react';
import { AddressStep } from './AddressStep';
import { CodeStep } from './CodeStep';

export function WelcomeScreen(): ReactNode {
  const [address, setAddress] = useState('');
  const [step, setStep] = useState<'address' | 'code'>('address');

  function showCodeStep(sentTo: string): void {
    setAddress(sentTo);
    setStep('code');
  }

  return step === 'address' ? (
    <AddressStep lastSentTo={address} onSent={showCodeStep} />
  ) : (
    <CodeStep address={address} onBack={() => setStep('address')} />
  );
}
