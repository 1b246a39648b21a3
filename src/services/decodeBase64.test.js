import { decodeBase64 } from './decodeBase64';

test('decodes text that spans several chunks', async () => {
  const bytes = Buffer.alloc(50000, 'Gemüse');

  const decodedBytes = await decodeBase64(bytes.toString('base64'));

  expect(decodedBytes.equals(bytes)).toBe(true);
});
