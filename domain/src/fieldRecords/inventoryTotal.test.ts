import { getInventoryTotal } from './inventoryTotal';

const CHAIRS = { quantity: 4, unitValue: { cents: 2_550, currency: 'EUR' } };
const TABLE = { quantity: 1, unitValue: { cents: 12_000, currency: 'EUR' } };
const UNVALUED_PAINTING = { quantity: 1, unitValue: null };

describe('getInventoryTotal', () => {
  it('multiplies each unit value by its quantity', () => {
    expect(getInventoryTotal([CHAIRS, TABLE])).toEqual({
      totals: [{ cents: 22_200, currency: 'EUR' }],
      unvaluedCount: 0,
      isPartial: false,
    });
  });

  it('sums each currency separately', () => {
    const clock = { quantity: 1, unitValue: { cents: 5_000, currency: 'CHF' } };

    expect(getInventoryTotal([CHAIRS, clock, TABLE]).totals).toEqual([
      { cents: 22_200, currency: 'EUR' },
      { cents: 5_000, currency: 'CHF' },
    ]);
  });

  it('counts the items that the total omits', () => {
    const total = getInventoryTotal([TABLE, UNVALUED_PAINTING]);

    expect(total).toEqual({ totals: [TABLE.unitValue], unvaluedCount: 1, isPartial: true });
  });

  it('has no total when no item has a value', () => {
    expect(getInventoryTotal([UNVALUED_PAINTING])).toMatchObject({ totals: [], isPartial: false });
  });
});
