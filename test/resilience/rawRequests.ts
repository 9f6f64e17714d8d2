import type { TestUser } from '../helpers/apiClient';

interface RawRequest {
  method: string;
  path: string;
  body?: RequestInit['body'];
  headers?: Record<string, string>;
}

/** Sends `body` as it is. Resolves to the status, with the error's code and message if it failed. */
export async function sendRawRequest(
  { baseUrl, tokens }: TestUser,
  { method, path, body, headers }: RawRequest,
): Promise<{ status: number; code?: string; message?: string }> {
  const response = await fetch(baseUrl + path, {
    method,
    body,
    headers: {
      Authorization: `Bearer ${tokens.accessToken}`,
      'Content-Type': 'application/json',
      ...headers,
    },
  });
  const text = await response.text();
  return { status: response.status, ...(!response.ok && JSON.parse(text).error) };
}

/** Returns the `inputs` for which `sendInput` gets a 5xx status. */
export async function findServerErrors<Input>(
  inputs: Input[],
  sendInput: (input: Input) => Promise<{ status: number }>,
): Promise<Input[]> {
  const failedInputs = [];
  for (const input of inputs) {
    if ((await sendInput(input)).status >= 500) {
      failedInputs.push(input);
    }
  }
  return failedInputs;
}
