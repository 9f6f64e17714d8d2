import { version } from '../../package.json';
import { APP_VERSION } from './appVersion';

it('matches the version in package.json', () => {
  expect(APP_VERSION).toBe(version);
});
