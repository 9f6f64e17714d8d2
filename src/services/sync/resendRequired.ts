/** The server was restored from a backup, and may have lost mutations that it had accepted. */
export class ResendRequiredError extends Error {
  constructor() {
    super('The server answered resendRequired');
    this.name = 'ResendRequiredError';
  }
}
