import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSheetDiscardGuard } from '../../hooks/useDiscardGuard';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { DiscardDialog } from './DiscardDialog';
import { Sheet } from './Sheet';

interface FormSheetProps {
  title: string;
  subtitle?: string;
  submitLabel: string;
  hasChanges: boolean;
  isSubmitting?: boolean;
  onSubmit: () => void;
  onCancel: () => void;
  children: ReactNode;
}

/** A short form in a sheet, open while mounted, which asks before its changes are discarded. */
export function FormSheet({
  submitLabel,
  hasChanges,
  isSubmitting,
  onSubmit,
  onCancel,
  ...sheetProps
}: FormSheetProps) {
  const { t } = useTranslation();
  const guard = useSheetDiscardGuard(hasChanges, onCancel);

  function requestCancel() {
    if (!isSubmitting) {
      guard.requestClose();
    }
  }

  const footer = (
    <ButtonRow>
      <Button variant="neutral" label={t('actions.cancel')} onPress={requestCancel} />
      <Button label={submitLabel} loading={isSubmitting} onPress={() => onSubmit()} />
    </ButtonRow>
  );

  return (
    <>
      <Sheet visible largeTitle onClose={requestCancel} footer={footer} {...sheetProps} />
      <DiscardDialog {...guard.dialogProps} />
    </>
  );
}
