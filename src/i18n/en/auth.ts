export const auth = {
  tagline: 'From the first photo on site\nto the finished report.',
  email: 'E-mail',
  password: 'Password',
  passwordHint: 'At least 10 characters.',
  newPassword: 'New password',
  signIn: 'Sign in',
  signOut: 'Sign out',
  newUser: 'New to Jurat?',
  unsentWorkKept: 'Any unsent work is kept on this phone.',
  memberDeactivated:
    'Any work that was not sent yet is kept on this phone. An admin can restore your access or, if you ask, delete your account.',
  accountDeleted: 'Your personal details have been erased. You can sign up again at any time.',
  accountReady: 'Your account is ready',
  deleteAccount: 'Delete my account',
  step: 'Step {{step}} of 2',
  intent: { create: 'Create a firm', join: 'Join a firm' },
  switchIntent: { create: 'Create a firm instead', join: 'I have an invite code' },
  signUp: {
    title: 'Your account',
    message: 'Colleagues see your name on cases, and it is printed on the reports you finalise.',
    name: 'Full name',
    submit: 'Create account',
  },
  createFirm: {
    title: 'Name your firm',
    message: 'You become its admin, and can invite colleagues from Settings.',
    name: 'Firm name',
    hint: 'Printed on your reports. You can change it later.',
    submit: 'Create firm',
  },
  joinFirm: {
    title: 'Enter your invite code',
    message: 'Ask an admin of your firm for it. You join as an officer.',
    inviteCode: 'Invite code',
    hint: '8 letters and digits.',
    submit: 'Join firm',
  },
  resetPassword: {
    link: 'Forgot password?',
    title: 'Ask for a reset code',
    message:
      'An admin of your firm issues it under Team. If you are the only admin, ask the person who runs your server.',
    code: 'Reset code',
    submit: 'Set password and sign in',
  },
  server: {
    address: 'Server address',
    hint: 'Your firm hosts its own Jurat server. Your admin has its address.',
    example: 'cases.example.org',
    change: 'Change server',
    invalid: 'Enter an address such as cases.example.org.',
    insecure: 'The address must start with https://, so that your cases travel encrypted.',
    unreachable: 'No Jurat server answers at this address. Check it, and your connection.',
  },
  startFailed: {
    title: 'Jurat could not start',
    message:
      'This phone’s storage is not available. Nothing has been deleted. Check that the phone has free space, then try again.',
  },
  storeDamaged: {
    title: 'Your cases could not be opened',
    message:
      'Recover downloads them again from your firm’s server. The damaged file is kept on this phone.',
    recover: 'Recover',
  },
} as const;
