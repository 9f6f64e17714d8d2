import { emailSchema } from '@jurat/domain/api/account';
import { parseInput } from '../routes/parseInput';
import { issueResetCodeAsOperator } from '../services/passwordReset';
import type { AdminCommand } from './adminCommand';

export const resetCodeCommand: AdminCommand = {
  usage: 'EMAIL',
  description: "Issues a single-use password reset code, such as for a firm's only admin.",

  async runCommand(dependencies, [emailArgument = '']) {
    const email = parseInput(emailSchema, emailArgument);
    const { resetCode, expiresAt } = await issueResetCodeAsOperator(dependencies, email);
    dependencies.printLine(`Reset code for ${email}: ${resetCode}`);
    dependencies.printLine(`It works once, under "Forgot password?", until ${expiresAt}.`);
    return 0;
  },
};
