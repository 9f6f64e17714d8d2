import { useState } from 'react';
import type { IconName } from '../../constants/appearance';
import { useAction } from '../../hooks/useAction';
import { Button } from './Button';
import { ConfirmDialog } from './ConfirmDialog';

interface DestructiveButtonProps {
  label: string;
  icon: IconName;
  dialog: { title: string; message: string; confirmLabel: string; cancelLabel?: string };
  onConfirm: () => Promise<unknown>;
  onSuccess: () => void;
}

/** A button that asks for confirmation before it runs `onConfirm`. */
export function DestructiveButton({
  label,
  icon,
  dialog,
  onConfirm,
  onSuccess,
}: DestructiveButtonProps) {
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const action = useAction(onConfirm, {
    onSuccess() {
      setIsDialogVisible(false);
      onSuccess();
    },
  });

  return (
    <>
      <Button
        variant="dangerText"
        size="small"
        icon={icon}
        label={label}
        onPress={() => setIsDialogVisible(true)}
      />
      <ConfirmDialog
        visible={isDialogVisible}
        destructive
        icon={icon}
        loading={action.isPending}
        onConfirm={() => action.mutate()}
        onCancel={() => setIsDialogVisible(false)}
        {...dialog}
      />
    </>
  );
}
