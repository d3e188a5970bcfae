import { readFileSync } from 'node:fs';
import appJson from '../../app.json';
import { FONTS } from './theme';

test('every font that the theme names is built in, under that name on both systems', () => {
  const [, { ios, android }] = appJson.expo.plugins.find(([name]) => name === 'expo-font');
  expect(android.fonts.map(({ fontFamily }) => fontFamily)).toEqual(Object.values(FONTS));
  for (const { fontFamily, fontDefinitions } of android.fonts) {
    const [{ path }] = fontDefinitions;
    expect(ios.fonts).toContain(path);
    // iOS goes by the PostScript name inside the file, which is big-endian UTF-16.
    expect(readFileSync(`node_modules/${path}`).includes(Buffer.from(fontFamily, 'utf16le').swap16())).toBe(
      true,
    );
  }
});
