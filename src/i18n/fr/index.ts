export { auth } from './auth';
export { common } from './common';
export { errors } from './errors';
export { formats } from './formats';
export { navigation } from './navigation';
export { settings } from './settings';
export { sync } from './sync';
export { validation } from './validation';
