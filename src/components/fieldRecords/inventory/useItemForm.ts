import { zodResolver } from '@hookform/resolvers/zod';
import type { InventoryItem } from '@jurat/domain/model/fieldRecords';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../../context/SessionContext';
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
  candidateCents: number[];
  onSelect: (cents: number) => void;
}

type ItemFields = Omit<ItemFormValues, 'unitValue'> & Pick<InventoryItem, 'unitValueCents'>;

export function useItemForm({ caseId, item, capturedPhotoId }: ItemFormOptions) {
  const { t } = useTranslation('fieldRecords');
  const session = useSession();
  const { currency, formatAmountInput } = useMoneyFormat();
  const newItemId = useNewRowId();
  const [initialItem] = useState(item);
  const [ambiguousAmount, setAmbiguousAmount] = useState<AmbiguousAmount | null>(null);
  const schema = createItemFormSchema(currency, cause =>
    t(`inventory.invalidAmount.${cause}`, { currency }),
  );
  const { control, formState, getValues, handleSubmit, setValue } = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      description: item?.description ?? '',
      quantity: String(item?.quantity ?? 1),
      unitValue: formatAmountInput(item?.unitValueCents ?? null),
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
    const saveWithValue = (unitValueCents: number | null) =>
      saveItem.mutate({ ...fields, unitValueCents }, { onSuccess });
    if (unitValue.kind === 'ambiguous') {
      setAmbiguousAmount({
        text: getValues('unitValue').trim(),
        candidateCents: [unitValue.thousandsCents, unitValue.decimalCents],
        onSelect: saveWithValue,
      });
    } else {
      saveWithValue(unitValue.kind === 'valid' ? unitValue.cents : null);
    }
  }

  return {
    control,
    isDirty: formState.isDirty,
    isSaving: saveItem.isPending || saveItem.isSuccess,
    ambiguousAmount,
    clearAmbiguousAmount: () => setAmbiguousAmount(null),
    submitForm: (onSuccess: () => void) => handleSubmit(values => saveValues(values, onSuccess))(),
  };
}
