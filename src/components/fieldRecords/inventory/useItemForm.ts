import { zodResolver } from '@hookform/resolvers/zod';
import type { InventoryItem, Money } from '@jurat/domain/model/fieldRecords';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFirmContext, useSession } from '../../../context/SessionContext';
import { useAction } from '../../../hooks/useAction';
import { useNewRowId } from '../../../hooks/useNewRowId';
import { saveInventoryItem } from '../../../services/fieldRecords/inventory';
import { createItemFormSchema, type ItemFormValues } from './itemFormSchema';
import { useMoneyFormat } from './useMoneyFormat';

export interface ItemFormOptions {
  caseId: string;
  /** The item to edit; `undefined` adds one. */
  item: InventoryItem | undefined;
  /** The photo that the camera has just returned. */
  capturedPhotoId: string | undefined;
}

/** A save that waits for the user to choose between the candidate values of an ambiguous amount. */
export interface AmbiguousAmount {
  text: string;
  candidates: Money[];
  onSelect: (value: Money) => void;
}

type ItemFields = Omit<ItemFormValues, 'unitValue'> & Pick<InventoryItem, 'unitValue'>;

export function useItemForm({ caseId, item, capturedPhotoId }: ItemFormOptions) {
  const { t } = useTranslation('fieldRecords');
  const session = useSession();
  const { firm } = useFirmContext();
  const { formatAmountInput } = useMoneyFormat();
  const newItemId = useNewRowId();
  const [initialItem] = useState(item);
  const [initialCurrency] = useState(item?.unitValue?.currency ?? firm.currency);
  const [currency, setCurrency] = useState(initialCurrency);
  const [ambiguousAmount, setAmbiguousAmount] = useState<AmbiguousAmount | null>(null);
  const schema = createItemFormSchema(currency, cause =>
    t(`inventory.invalidAmount.${cause}`, { currency }),
  );
  const { control, formState, getValues, handleSubmit, setValue } = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      description: item?.description ?? '',
      quantity: String(item?.quantity ?? 1),
      unitValue: formatAmountInput(item?.unitValue ?? null),
      serialNumber: item?.serialNumber ?? '',
      photoId: item?.photoId ?? null,
    },
  });

  useEffect(() => {
    if (capturedPhotoId) {
      setValue('photoId', capturedPhotoId, { shouldDirty: true });
    }
  }, [capturedPhotoId, setValue]);

  const saveItem = useAction((fields: ItemFields) =>
    saveInventoryItem(session, {
      item: { ...fields, id: initialItem?.id ?? newItemId, caseId },
      initialItem,
      capturedPhotoId,
    }),
  );

  function saveValues({ unitValue, ...fields }: ItemFormValues, onSuccess: () => void) {
    const saveWithValue = (value: Money | null) =>
      saveItem.mutate({ ...fields, unitValue: value }, { onSuccess });
    if (unitValue.kind === 'ambiguous') {
      setAmbiguousAmount({
        text: getValues('unitValue').trim(),
        candidates: [unitValue.thousandsCents, unitValue.decimalCents].map(cents => ({
          cents,
          currency,
        })),
        onSelect: saveWithValue,
      });
    } else {
      saveWithValue(unitValue.kind === 'valid' ? { cents: unitValue.cents, currency } : null);
    }
  }

  return {
    control,
    currency,
    currencyOptions: [...new Set([initialCurrency, firm.currency])],
    setCurrency,
    isDirty: formState.isDirty || currency !== initialCurrency,
    isSaving: saveItem.isPending || saveItem.isSuccess,
    ambiguousAmount,
    clearAmbiguousAmount: () => setAmbiguousAmount(null),
    submitForm: (onSuccess: () => void) => handleSubmit(values => saveValues(values, onSuccess))(),
  };
}
