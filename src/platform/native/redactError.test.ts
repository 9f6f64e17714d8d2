import { redactError } from './redactError';

const HERMES_FRAMES = [
  '    at saveNote (address at index.android.bundle:1:2345)',
  '    at apply (native)',
].join('\n');

function createHermesError(message) {
  return Object.assign(new TypeError(message), {
    stack: `TypeError: ${message}\n${HERMES_FRAMES}`,
  });
}

it('replaces the message with the class name', () => {
  expect(redactError(createHermesError('Mme Dupont')).message).toBe('TypeError');
});

it.each([
  ['an empty message', ''],
  ['a message', 'Cannot convert "Mme Dupont"'],
  ['a message that looks like a frame', 'Met Mme Dupont\n    at 12 rue Haute (10:30:00)'],
])('keeps only the frames of a stack with %s', (_description, message) => {
  expect(redactError(createHermesError(message)).stack).toBe(`TypeError\n${HERMES_FRAMES}`);
});

it('drops the original message from the stack when the message was changed later', () => {
  const error = createHermesError('Note:\nMme Dupont\n    at home');
  error.message = 'Changed';

  expect(redactError(error).stack).toBe(`TypeError\n${HERMES_FRAMES}`);
});

it('drops the cause and custom properties', () => {
  const error = Object.assign(new Error('Failed', { cause: 'Mme Dupont' }), { data: 'token' });

  expect(Object.getOwnPropertyNames(redactError(error)).sort()).toEqual(['message', 'stack']);
});

it('keeps only the type of a thrown value that is not an error', () => {
  expect(redactError('Mme Dupont').message).toBe('Thrown value of type string');
});
