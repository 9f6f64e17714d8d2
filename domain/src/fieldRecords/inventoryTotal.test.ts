import { getInventoryTotal } from './inventoryTotal';

const CHAIRS = { quantity: 4, unitValueCents: 2_550 };
const TABLE = { quantity: 1, unitValueCents: 12_000 };
const UNVALUED_PAINTING = { quantity: 1, unitValueCents: null };

describe('getInventoryTotal', () => {
  it('multiplies each unit value by its quantity', () => {
    expect(getInventoryTotal([CHAIRS, TABLE])).toEqual({ totalCents: 22_200, unvaluedCount: 0 });
  });

  it('counts the items that the total omits', () => {
    const total = getInventoryTotal([TABLE, UNVALUED_PAINTING]);

    expect(total).toEqual({ totalCents: 12_000, unvaluedCount: 1 });
  });

  it('has no total when no item has a value', () => {
    expect(getInventoryTotal([UNVALUED_PAINTING]).totalCents).toBeNull();
  });
});
