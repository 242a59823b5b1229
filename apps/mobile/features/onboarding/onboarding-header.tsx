import { useState, type ReactElement, type ReactNode } from 'react';
import { StackHeader } from '@/components';
import { SignOutSheet } from '@/features/settings/sign-out-sheet';

interface OnboardingHeaderProps {
  /** Without a previous step, the header offers to sign out. */
  onBack?: () => void;
  children?: ReactNode;
}

export function OnboardingHeader({ onBack, children }: OnboardingHeaderProps): ReactElement {
  const [isSigningOut, setIsSigningOut] = useState(false);

  return (
    <>
      <StackHeader
        leading={onBack ? 'back' : 'close'}
        onBack={onBack ?? (() => setIsSigningOut(true))}
      >
        {children}
      </StackHeader>
      <SignOutSheet visible={isSigningOut} onClose={() => setIsSigningOut(false)} />
    </>
  );
}
