import { parseMagicLinkToken } from './magic-link.util';

it.each([
  'gatecue://auth/verify?token=aB3-_z',
  'gatecue://auth/verify/?token=aB3-_z',
  'gatecue://auth/verify?source=mail&token=aB3-_z#top',
])('returns the token of %s', url => {
  expect(parseMagicLinkToken(url)).toBe('aB3-_z');
});

it.each([
  'gatecue://auth/verify?token=',
  'gatecue://addresses?token=aB3-_z',
  'https://auth/verify?token=aB3-_z',
])('returns null for %s', url => {
  expect(parseMagicLinkToken(url)).toBeNull();
});
