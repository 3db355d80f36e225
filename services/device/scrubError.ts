const ERROR_TYPE_PATTERN = /^[A-Za-z]*Error$/;

/** A Hermes stack frame, such as `    at save (address at index.android.bundle:1:2345)`. */
const STACK_FRAME_PATTERN = /^ {4}at [\w$.<>?]+ \((native|(address at )?\S+:\d+:\d+)\)$/;

function getStackFrames({ stack = '', message }: Error): string[] {
  // The stack starts with the message, whose own lines may look like frames.
  const messageLineCount = String(message).split('\n').length;
  return String(stack)
    .split('\n')
    .slice(messageLineCount)
    .filter((line) => STACK_FRAME_PATTERN.test(line));
}

/** Returns a new error with only the type and stack frames of `error`. */
export function scrubError(error: unknown): Error {
  if (!(error instanceof Error)) return new Error('NonErrorValue');

  const type = ERROR_TYPE_PATTERN.test(error.name) ? error.name : 'Error';
  const scrubbedError = new Error(type);
  scrubbedError.name = type;
  scrubbedError.stack = [type, ...getStackFrames(error)].join('\n');
  return scrubbedError;
}
