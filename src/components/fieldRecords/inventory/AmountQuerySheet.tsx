import { useTranslation } from 'react-i18next';
import { Button, Sheet } from '../../common';
import type { AmountQuery } from './useItemForm';
import { useMoneyFormat } from './useMoneyFormat';

export function AmountQuerySheet({ query, onClose }: { query: AmountQuery; onClose: () => void }) {
  const { t } = useTranslation(['fieldRecords', 'common']);
  const { formatValue } = useMoneyFormat();

  function selectReading(cents: number) {
    onClose();
    query.onSelect(cents);
  }

  return (
    <Sheet
      visible
      largeTitle
      title={t('inventory.ambiguousTitle')}
      subtitle={t('inventory.ambiguousMessage', { text: query.text })}
      footer={<Button variant="text" label={t('common:actions.keepEditing')} onPress={onClose} />}
      onClose={onClose}
    >
      {query.readingsInCents.map(cents => (
        <Button
          key={cents}
          variant="tonal"
          label={formatValue(cents)}
          onPress={() => selectReading(cents)}
        />
      ))}
    </Sheet>
  );
}
