import { parseAppLink } from '../appLinks';

it.each([
  ['dashkeep://drive', 'drive'],
  [' Dashkeep://Drive/ ', 'drive'],
  ['dashkeep:///fuel?amount=50', 'fuel'],
  ['dashkeep://', 'dashboard'],
  ['dashkeep://drive/away', 'dashboard'],
  ['https://example.com/drive', null],
])('reads %j as %s', (url, expectedTarget) => {
  expect(parseAppLink(url)).toBe(expectedTarget);
});
