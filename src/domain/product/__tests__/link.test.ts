import { getLinkHost, parseLink } from '../link';

describe('parseLink', () => {
  it.each([
    [' Https://Shop.example/Sofa-A1?c[]=Grey ', 'https://shop.example/Sofa-A1?c[]=Grey'],
    ['Oak table 140 cm https://s.example/d/7Qx', 'https://s.example/d/7Qx'],
    ['Oak table\nhttp://s.example', 'http://s.example/'],
    [' ', null],
  ])('parses %j', (text, expected) => {
    expect(parseLink(text)).toBe(expected);
  });

  it.each([
    'abc',
    'shop.example',
    'http:abc',
    'ftp://a.example',
    'javascript:alert(1)',
    'https://',
    'https://[',
    'https://shop.example/oak table',
  ])('rejects %j', (text) => {
    expect(() => parseLink(text)).toThrow('Enter a valid link');
  });
});

describe('getLinkHost', () => {
  it('omits the www prefix and the path', () => {
    expect(getLinkHost('https://www.shop.example/sofa')).toBe('shop.example');
  });
});
