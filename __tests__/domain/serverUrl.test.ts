import { normalizeServerUrl } from '../../src/domain/serverUrl';

it.each([
  ['daykeel.example.com', 'https://daykeel.example.com'],
  [' HTTPS://Daykeel.example.com/API/ ', 'https://daykeel.example.com/API'],
  ['http://localhost:3000/', 'http://localhost:3000'],
  ['ftp://example.com', null],
  ['two words', null],
  ['', null],
])('normalizes %j to %j', (text, expectedUrl) => {
  expect(normalizeServerUrl(text)).toBe(expectedUrl);
});
