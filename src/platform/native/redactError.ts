/** Such as `    at saveNote (address at index.android.bundle:1:2345)`. */
const STACK_FRAME_PATTERN = /^ {4}at .+ \((native|.+:\d+:\d+)\)$/;

/** Returns a new error with only the class name and the stack frames of `error`. */
export function redactError(error: unknown): Error {
  if (!(error instanceof Error)) {
    return new Error(`Thrown value of type ${typeof error}`);
  }
  // A stack starts with the message, whose own lines can look like frames.
  const frames = (error.stack ?? '')
    .split('\n')
    .slice(error.message.split('\n').length)
    .filter(line => STACK_FRAME_PATTERN.test(line));

  const redactedError = new Error(error.name);
  redactedError.stack = [error.name, ...frames].join('\n');
  return redactedError;
}
