import { ApiNetworkError, createResponseError, getErrorMessage } from '../../src/protocol/apiErrors';

test('a refusal shows the server’s reason', () => {
  expect(getErrorMessage(createResponseError(403, { code: 'forbidden', reason: 'Not here.' }))).toBe(
    'Not here.',
  );
});

test.each([
  ['a proxy’s error page', 504, '<html>Gateway Timeout</html>'],
  ['an internal error', 500, { code: 'internal', reason: 'Something failed.' }],
])('%s is an unknown outcome', (_description, status, body) => {
  expect(createResponseError(status, body)).toBeInstanceOf(ApiNetworkError);
});

test('the text of a library error is never shown', () => {
  expect(getErrorMessage(new TypeError('undefined is not a function'))).toBe(
    'Something went wrong. Try again.',
  );
});
