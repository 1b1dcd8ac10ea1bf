import { getApiUrl, requireHttpsUrl, setApiUrl } from '@/config/apiUrl';

test.each(['http://events.example.edu', 'events.example.edu', '', undefined])(
  'a release refuses the API URL %p',
  (url) => {
    expect(() => requireHttpsUrl(url)).toThrow('must be an https:// URL');
  },
);

test('a release accepts an HTTPS API URL', () => {
  expect(requireHttpsUrl('https://events.example.edu')).toBe('https://events.example.edu');
});

test('the API URL has no trailing slash', () => {
  setApiUrl('https://events.example.edu/');

  expect(getApiUrl()).toBe('https://events.example.edu');
});
