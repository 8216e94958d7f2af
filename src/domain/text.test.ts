import { getInitials, isWebUrl } from './text';

test.each([
  ['Drogpol', 'DR'],
  ['„Łąka” – Żaneta Nowak', 'ŁŻ'],
  ['3d-druk', '3D'],
  ['🚧', ''],
])('the initials of %j are %j', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});

test.each([
  ['https://platform.example/procedures?id=1', true],
  ['HTTP://platform.example', true],
  ['platform.example', false],
  ['mailto:biuro@example.com', false],
  ['namiar://magic-link?next=https://platform.example', false],
  ['https://platform.example and by post', false],
])('isWebUrl(%j) is %s', (url, expected) => {
  expect(isWebUrl(url)).toBe(expected);
});
