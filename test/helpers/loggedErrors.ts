/** Returns the text of the errors logged so far, which then no longer fail the test. */
export function takeLoggedErrors() {
  const messages = console.error.mock.calls.map((parameters) => parameters.join(' '));
  console.error.mockClear();
  return messages;
}
