import {assertReleaseApiUrl} from './releaseApiUrl';

it('accepts an https URL', () => {
  expect(() =>
    assertReleaseApiUrl('https://api.homestand.example'),
  ).not.toThrow();
});

it.each([
  undefined,
  '',
  'https://',
  'api.homestand.example',
  'http://api.homestand.example',
])('rejects %p', apiUrl => {
  expect(() => assertReleaseApiUrl(apiUrl)).toThrow(
    'a release build requires an https API_URL',
  );
});
