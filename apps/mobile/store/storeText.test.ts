import { readFileSync } from 'node:fs';
import path from 'node:path';

function readText(directory: string, fileName: string) {
  return readFileSync(path.join(__dirname, directory, fileName), 'utf8').trim();
}

describe.each([
  { ios: 'ios/en-US', android: 'android/en-US' },
  { ios: 'ios/zh-Hant', android: 'android/zh-TW' },
])('store text in $ios and $android', ({ ios, android }) => {
  it.each([
    [ios, 'name.txt', 30],
    [ios, 'subtitle.txt', 30],
    [ios, 'promotional_text.txt', 170],
    [ios, 'description.txt', 4000],
    [android, 'title.txt', 30],
    [android, 'short_description.txt', 80],
    [android, 'full_description.txt', 4000],
  ])('keeps %s/%s within %i characters', (directory, fileName, maxLength) => {
    expect(readText(directory, fileName).length).toBeLessThanOrEqual(maxLength);
  });

  it('keeps the keywords within 100 bytes', () => {
    expect(Buffer.byteLength(readText(ios, 'keywords.txt'))).toBeLessThanOrEqual(100);
  });

  it('has the same description in both stores', () => {
    expect(readText(android, 'full_description.txt')).toBe(readText(ios, 'description.txt'));
  });

  it('includes the credit that the data terms require', () => {
    expect(readText(ios, 'description.txt')).toContain('資料介接「交通部TDX平臺」');
  });
});
