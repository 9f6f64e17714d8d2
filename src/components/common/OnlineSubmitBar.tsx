import { useIsOnline } from '../../hooks/useIsOnline';
import { Banner } from './Banner';
import { BottomBar } from './BottomBar';
import { Button, type ButtonProps } from './Button';
import { ConnectionBanner } from './ConnectionBanner';

/** The footer of a form whose change goes straight to the server and cannot be queued. */
export function OnlineSubmitBar({
  errorMessage,
  ...buttonProps
}: ButtonProps & { errorMessage?: string }) {
  const isOnline = useIsOnline();
  return (
    <BottomBar>
      <ConnectionBanner />
      {isOnline && errorMessage ? <Banner colorVariant="red" message={errorMessage} /> : null}
      <Button {...buttonProps} disabled={!isOnline} />
    </BottomBar>
  );
}
