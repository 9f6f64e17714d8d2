import { createUuid } from './uuid';

jest.mock('react-native-get-random-values', () => ({}));

it('builds a version 7 UUID from the time and cryptographic random bytes', () => {
  jest.spyOn(crypto, 'getRandomValues').mockImplementation(bytes => bytes.fill(0xff));
  jest.spyOn(Date, 'now').mockReturnValue(0x017f22e279b0);

  expect(createUuid()).toBe('017f22e2-79b0-7fff-bfff-ffffffffffff');
});

afterEach(() => jest.restoreAllMocks());
