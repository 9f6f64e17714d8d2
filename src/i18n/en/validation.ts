export { VALIDATION_MESSAGES as validation } from '@jurat/domain/validation/messages';
