import { describe, expect, it } from 'vitest';

import { parseApiBaseUrl } from '@/config/parseApiBaseUrl';

describe('parseApiBaseUrl', () => {
  it.each([
    'https://plays.example.com',
    'https://plays.example.com/',
    ' HTTPS://Plays.example.com ',
  ])('reads "%s" as an origin', (text) => {
    expect(parseApiBaseUrl(text)).toBe('https://plays.example.com');
  });

  it.each([
    undefined,
    '',
    'plays.example.com',
    'http://plays.example.com',
    'https://example.com/api',
  ])('refuses "%s" with a message that names the variable', (text) => {
    expect(() => parseApiBaseUrl(text)).toThrow('A store build needs API_BASE_URL');
  });
});
