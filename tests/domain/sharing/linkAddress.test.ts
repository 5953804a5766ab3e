import { expect, it } from 'vitest';

import { findLinkAddress } from '@/domain/sharing/linkAddress';

it.each([
  'https://pindown.example/p/aB3dE5gH7k',
  'pindown.example/p/aB3dE5gH7k/',
  'pindown://p/aB3dE5gH7k',
  'p/aB3dE5gH7k',
  'Horns\nhttps://pindown.example/p/aB3dE5gH7k?player=4',
  'Learn this (“https://other.example/p/aB3dE5gH7k”).',
  '\u200ehttps://pindown.example/p/aB3dE\u200b5gH7k',
  'https://redirect.example/?u=https%3A%2F%2Fpindown.example%2Fp%2FaB3dE5gH7k&h=1',
])('finds the play in %j', (text) => {
  expect(findLinkAddress(text)).toEqual({ kind: 'play', publicId: 'aB3dE5gH7k' });
});

it('finds a collection', () => {
  expect(findLinkAddress('https://pindown.example/c/Zk81mQp2Xa?play=2')).toEqual({
    kind: 'collection',
    publicId: 'Zk81mQp2Xa',
  });
});

it.each([
  '',
  'See you at training',
  'https://pindown.example/p/aB3dE5gH7',
  'https://pindown.example/p/aB3dE5gH7kk',
  'https://example.com/shop/basketball',
])('finds no link in %j', (text) => {
  expect(findLinkAddress(text)).toBeNull();
});
