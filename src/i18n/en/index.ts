export { common } from './common';
export { errors } from './errors';
export { formats } from './formats';
export { validation } from './validation';
