import { parseAmount, type InvalidAmountCause } from '@jurat/domain/fieldRecords/parseAmount';
import { inventoryItemFieldsSchema } from '@jurat/domain/mutations/schemas';
import { z } from 'zod';

/** Digits, optionally in groups of three: "12", "1 200" or "1,200". */
const WHOLE_NUMBER = /^(\d+|\d{1,3}([\s,.]\d{3})+)$/;

const quantitySchema = z
  .string()
  .trim()
  .regex(WHOLE_NUMBER, 'invalidQuantity')
  .transform(text => Number(text.replace(/\D/g, '')))
  .pipe(inventoryItemFieldsSchema.shape.quantity);

export type ItemFormValues = z.output<ReturnType<typeof createItemFormSchema>>;

/** An ambiguous `unitValue` is valid here: the form asks which value is meant before it saves. */
export function createItemFormSchema(
  currency: string,
  describeCause: (cause: InvalidAmountCause) => string,
) {
  const unitValueSchema = z.string().transform((text, context) => {
    const amount = parseAmount(text, currency);
    if (amount.kind === 'invalid') {
      context.addIssue(describeCause(amount.cause));
      return z.NEVER;
    }
    return amount;
  });
  return inventoryItemFieldsSchema.extend({ quantity: quantitySchema, unitValue: unitValueSchema });
}
