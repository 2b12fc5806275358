// A database error's other properties quote the failing row, which can hold a hash or a push token.
const describeError = (error: Error & { code?: string }) => ({
  type: error.name,
  code: error.code,
  message: error.message,
  stack: error.stack,
});

export const logSerializers = { err: describeError };
