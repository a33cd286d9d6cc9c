/** A problem that whoever runs the server can fix. Its message is printed with no stack trace. */
export class OperatorError extends Error {
  name = 'OperatorError';
}
