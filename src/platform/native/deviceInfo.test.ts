import { Platform } from 'react-native';
import { createDeviceInfo } from './deviceInfo';

jest.mock('react-native-localize', () => ({
  getLocales: () => [{ languageTag: 'fr-BE' }, { languageTag: 'en-GB' }],
  getTimeZone: () => 'Europe/Brussels',
}));

it('names the device by its model', () => {
  jest.spyOn(Platform, 'constants', 'get').mockReturnValueOnce({ Model: 'Pixel 9' });

  expect(createDeviceInfo().deviceName).toBe(
    Platform.select({ ios: 'iPhone', android: 'Pixel 9' }),
  );
});

it('does not name a tablet as a phone', () => {
  jest
    .spyOn(Platform, 'constants', 'get')
    .mockReturnValueOnce({ Model: 'Pixel Tablet', interfaceIdiom: 'pad' });

  expect(createDeviceInfo().deviceName).toBe(
    Platform.select({ ios: 'iPad', android: 'Pixel Tablet' }),
  );
});

it('lists language tags in order of preference', () => {
  expect(createDeviceInfo().getLanguageTags()).toEqual(['fr-BE', 'en-GB']);
});
