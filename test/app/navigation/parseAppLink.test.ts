import { parseAppLink } from '../../../src/app/navigation/parseAppLink';

test('reads the code and the server address of an invitation link', () => {
  const link = parseAppLink(
    'gaugehouse://accept-invitation?code=AB-12&server=https%3A%2F%2Fplant.example.com',
  );

  expect(link).toEqual({ kind: 'invitation', code: 'AB-12', serverAddress: 'https://plant.example.com' });
});

test('reads the code of a password reset link', () => {
  expect(parseAppLink('gaugehouse://reset-password?code=AB-12')).toEqual({
    kind: 'passwordReset',
    code: 'AB-12',
  });
});

test.each([
  '',
  'gaugehouse://accept-invitation',
  'gaugehouse://other?code=1',
  'https://accept-invitation?code=1',
])('ignores %j', (url) => {
  expect(parseAppLink(url)).toBeNull();
});
