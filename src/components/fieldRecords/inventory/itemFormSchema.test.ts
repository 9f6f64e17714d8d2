import { createItemFormSchema } from './itemFormSchema';

function parseForm(fields) {
  const values = {
    description: 'Chair',
    quantity: '1',
    unitValue: '',
    serialNumber: '',
    photoId: null,
  };
  return createItemFormSchema('GBP', cause => `Cause: ${cause}`).safeParse({
    ...values,
    ...fields,
  });
}

it.each([' 1200 ', '1 200', '1,200'])('reads the quantity "%s"', quantity => {
  expect(parseForm({ quantity }).data.quantity).toBe(1200);
});

it.each(['', '0', '1.5', '-2', '100000'])('rejects the quantity "%s"', quantity => {
  expect(parseForm({ quantity }).error.issues).toMatchObject([
    { path: ['quantity'], message: 'invalidQuantity' },
  ]);
});

it('reports the cause of an invalid amount', () => {
  expect(parseForm({ unitValue: '12 €' }).error.issues).toMatchObject([
    { path: ['unitValue'], message: 'Cause: otherCurrency' },
  ]);
});
