import type { InventoryItem, Money } from '../model/fieldRecords';

type ValuedItem = Pick<InventoryItem, 'quantity' | 'unitValue'>;

interface InventoryTotal {
  /** One sum per currency. Empty when no item has a value. */
  totals: Money[];
  /** The number of items that `totals` omits because they have no value. */
  unvaluedCount: number;
  /** Whether some items have a value and others have none. */
  isPartial: boolean;
}

export function getItemValue({ quantity, unitValue }: ValuedItem): Money | null {
  return unitValue && { cents: quantity * unitValue.cents, currency: unitValue.currency };
}

export function getInventoryTotal(items: ValuedItem[]): InventoryTotal {
  const values = items.flatMap(item => getItemValue(item) ?? []);
  const centsByCurrency = new Map<string, number>();
  for (const { cents, currency } of values) {
    centsByCurrency.set(currency, (centsByCurrency.get(currency) ?? 0) + cents);
  }
  const unvaluedCount = items.length - values.length;
  return {
    totals: [...centsByCurrency].map(([currency, cents]) => ({ cents, currency })),
    unvaluedCount,
    isPartial: values.length > 0 && unvaluedCount > 0,
  };
}
