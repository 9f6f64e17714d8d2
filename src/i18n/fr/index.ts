export { auth } from './auth';
export { common } from './common';
export { errors } from './errors';
export { formats } from './formats';
export { navigation } from './navigation';
export { sync } from './sync';
export { validation } from './validation';
