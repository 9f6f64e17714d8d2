import { useTranslation } from 'react-i18next';
import { Button, Sheet } from '../../common';
import type { AmbiguousAmount } from './useItemForm';
import { useMoneyFormat } from './useMoneyFormat';

export function AmbiguousAmountSheet({
  amount,
  onClose,
}: {
  amount: AmbiguousAmount;
  onClose: () => void;
}) {
  const { t } = useTranslation(['fieldRecords', 'common']);
  const { formatCents } = useMoneyFormat();

  function selectCandidate(cents: number) {
    onClose();
    amount.onSelect(cents);
  }

  return (
    <Sheet
      visible
      largeTitle
      title={t('inventory.ambiguousTitle')}
      subtitle={t('inventory.ambiguousMessage', { text: amount.text })}
      footer={<Button variant="text" label={t('common:actions.keepEditing')} onPress={onClose} />}
      onClose={onClose}
    >
      {amount.candidateCents.map(cents => (
        <Button
          key={cents}
          variant="tonal"
          label={formatCents(cents)}
          onPress={() => selectCandidate(cents)}
        />
      ))}
    </Sheet>
  );
}
