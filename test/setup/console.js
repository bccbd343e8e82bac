// A test fails when it logs an error, unless it has claimed that error with takeLoggedErrors.
beforeEach(() => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
});

afterEach(() => {
  const unexpectedErrors = console.error.mock.calls;
  console.error.mockRestore();
  expect(unexpectedErrors).toEqual([]);
});
