import { createFirmWithAdmin, fetchAuditEvents } from '../../../test/helpers/apiClient';
import { setUpTestServer } from '../../../test/helpers/setUpTestServer';
import { resetCodeCommand } from './resetCode';

const server = setUpTestServer();

async function runCommand(...commandArguments) {
  const lines = [];
  await resetCodeCommand.runCommand(
    { ...server.dependencies, printLine: line => lines.push(line) },
    commandArguments,
  );
  return lines;
}

it("prints a code that resets a sole admin's password", async () => {
  const admin = await createFirmWithAdmin(server.url);

  const [codeLine] = await runCommand(admin.email.toUpperCase());

  const request = {
    email: admin.email,
    resetCode: codeLine.split(': ')[1],
    password: 'a different password',
  };
  expect((await admin.post('/auth/password-reset', request)).status).toBe(200);
});

it('audits the code with no member as its actor', async () => {
  const admin = await createFirmWithAdmin(server.url);

  await runCommand(admin.email);

  expect((await fetchAuditEvents(admin))[0]).toMatchObject({
    action: 'account.reset_code_issued',
    actorId: null,
  });
});

it('says that an e-mail address is unknown', async () => {
  await expect(runCommand('nobody@example.org')).rejects.toThrow('No account has this e-mail');
});

it('asks for an e-mail address', async () => {
  await expect(runCommand()).rejects.toThrow('Enter an e-mail address');
});
