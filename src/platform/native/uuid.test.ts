import { createUuid } from './uuid';

jest.mock('react-native-get-random-values', () => ({}));

it('builds a version 4 UUID from cryptographic random bytes', () => {
  jest.spyOn(crypto, 'getRandomValues').mockImplementation(bytes => bytes.fill(0xff));

  expect(createUuid()).toBe('ffffffff-ffff-4fff-bfff-ffffffffffff');
});

afterEach(() => jest.restoreAllMocks());
