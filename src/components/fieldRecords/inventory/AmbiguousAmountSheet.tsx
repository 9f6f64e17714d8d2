import type { Money } from '@jurat/domain/model/fieldRecords';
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
  const { formatValue } = useMoneyFormat();

  function selectCandidate(candidate: Money) {
    onClose();
    amount.onSelect(candidate);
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
      {amount.candidates.map(candidate => (
        <Button
          key={candidate.cents}
          variant="tonal"
          label={formatValue(candidate)}
          onPress={() => selectCandidate(candidate)}
        />
      ))}
    </Sheet>
  );
}
