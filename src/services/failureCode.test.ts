import { getFailureCode } from './failureCode';

it.each([
  ['Android', new Error('write failed: ENOSPC (No space left on device)')],
  ['SQLite', new Error('database or disk is full')],
  [
    'iOS in French',
    Object.assign(new Error('Espace insuffisant.'), { code: 'NSCocoaErrorDomain:640' }),
  ],
])('recognises a full disk reported by %s', (_source, error) => {
  expect(getFailureCode(error)).toBe('device_storage_full');
});

it('treats another native error as unexpected', () => {
  const error = Object.assign(new Error('Fichier introuvable.'), { code: 'NSCocoaErrorDomain:4' });

  expect(getFailureCode(error)).toBe('unexpected');
});
