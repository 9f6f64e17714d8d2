import type { InventoryItem } from '../model/fieldRecords';

type ValuedItem = Pick<InventoryItem, 'quantity' | 'unitValueCents'>;

interface InventoryTotal {
  /** `null` when no item has a value. */
  totalCents: number | null;
  /** The number of items that `totalCents` omits because they have no value. */
  unvaluedCount: number;
}

export function getItemValueCents({ quantity, unitValueCents }: ValuedItem): number | null {
  return unitValueCents === null ? null : quantity * unitValueCents;
}

export function getInventoryTotal(items: ValuedItem[]): InventoryTotal {
  const values = items.flatMap(item => getItemValueCents(item) ?? []);
  return {
    totalCents: values.length > 0 ? values.reduce((sum, value) => sum + value) : null,
    unvaluedCount: items.length - values.length,
  };
}
