import { useState } from 'react';
import { DEMO_ACCOUNTS, type DemoAccount } from '../../demo/demoAccounts';
import type { DeviceControls } from '../device/deviceControls';

export function DemoLogins({ onSignIn }: { onSignIn: DeviceControls['signIn'] }) {
  const [isSigningIn, setIsSigningIn] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function signIn({ email, password }: DemoAccount) {
    setIsSigningIn(true);
    setErrorMessage(null);
    try {
      await onSignIn({ email, password });
    } catch (error) {
      setErrorMessage(`Could not sign in. ${String(error)}`);
    }
    setIsSigningIn(false);
  }

  return (
    <section>
      {DEMO_ACCOUNTS.map(account => (
        <button
          key={account.email}
          className="row"
          disabled={isSigningIn}
          onClick={() => signIn(account)}
        >
          <span>
            {account.displayName}
            <small>
              {account.email} · {account.password}
            </small>
          </span>
          <span className="badge">{account.role}</span>
        </button>
      ))}
      {errorMessage && (
        <p className="row" role="alert">
          {errorMessage}
        </p>
      )}
    </section>
  );
}
