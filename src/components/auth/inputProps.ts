export const EMAIL_INPUT_PROPS = {
  inputMode: 'email',
  autoComplete: 'email',
  textContentType: 'username',
  autoCapitalize: 'none',
  autoCorrect: false,
  returnKeyType: 'next',
  submitBehavior: 'submit',
} as const;

export const CURRENT_PASSWORD_INPUT_PROPS = {
  secureTextEntry: true,
  autoComplete: 'current-password',
  returnKeyType: 'go',
} as const;

export const NEW_PASSWORD_INPUT_PROPS = {
  secureTextEntry: true,
  autoComplete: 'new-password',
  returnKeyType: 'go',
} as const;

export const CODE_INPUT_PROPS = {
  autoComplete: 'off',
  autoCapitalize: 'characters',
  autoCorrect: false,
} as const;
