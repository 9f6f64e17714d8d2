import { convertPathToUri, convertUriToPath } from './fileUri';

describe.each([
  ['/cache/photo.jpg', 'file:///cache/photo.jpg'],
  ['/cache/État des lieux.pdf', 'file:///cache/%C3%89tat%20des%20lieux.pdf'],
  ['/cache/100% #2?.pdf', 'file:///cache/100%25%20%232%3F.pdf'],
])('%s', (path, uri) => {
  it('is percent-encoded in a URI', () => {
    expect(convertPathToUri(path)).toBe(uri);
  });

  it('is decoded from its URI', () => {
    expect(convertUriToPath(uri)).toBe(path);
  });
});
