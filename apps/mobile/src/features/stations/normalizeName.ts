/** Each traditional or variant character of a station name, followed by its simplified form. */
const CHARACTER_PAIRS = `
  臺台 萬万 華华 橋桥 樹树 鶯莺 鳳凤 鳴鸣 園园 內内 壢坜 鎮镇 楊杨 岡冈 崗冈 岗冈 豐丰 莊庄 員员
  榮荣 東东 橫横 讚赞 頭头 興兴 貴贵 灣湾 頂顶 談谈 後后 龍龙 裡里 裏里 勢势 銅铜 鑼锣 義义 權权
  慶庆 烏乌 壇坛 濁浊 車车 龜龟 營营 長长 學学 崙仑 術术 館馆 塊块 歸归 來来 邊边 祿禄 獅狮 瀧泷
  樂乐 關关 復复 壽寿 蓮莲 漢汉 蘇苏 馬马 羅罗 結结 蘭兰 貢贡 雙双 嶺岭 腳脚 雲云 鐵铁 侯猴`;

const SIMPLIFIED_CHARACTERS = new Map(
  CHARACTER_PAIRS.trim()
    .split(/\s+/)
    .map((pair) => [pair.charAt(0), pair.charAt(1)]),
);

/** Spellings of one sound in Hanyu Pinyin, Tongyong Pinyin and Wade-Giles. Applied in order. */
const SPELLING_RULES: [pattern: RegExp, replacement: string][] = [
  [/^kee/, 'ji'],
  [/s[sz]u/g, 'si'],
  [/tzu/g, 'zi'],
  [/h?sh?|x/g, 's'],
  [/erh/g, 'er'],
  [/zh|jh|ch|ts|tz|[cjqr]/g, 'z'],
  [/k/g, 'g'],
  [/t/g, 'd'],
  [/p/g, 'b'],
  [/[ue]ng/g, 'ong'],
  [/([sz])yong/g, '$1iong'],
  [/([gh])e/g, '$1o'],
  [/wun/g, 'wen'],
  [/ien/g, 'ian'],
  [/uei/g, 'ui'],
  [/iou/g, 'iu'],
  [/uo/g, 'o'],
  [/([ie])h(?![aeou])/g, '$1'],
  [/y(?=[iu])/g, ''],
];

/**
 * Reduces a name to lowercase letters, digits and simplified characters. This also drops the
 * Zhuyin symbols of an unfinished composition, so the list stays put until a character is chosen.
 */
export function normalizeName(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^a-z0-9\u3400-\u9fff]/g, '')
    .replace(/[\u3400-\u9fff]/g, (character) => SIMPLIFIED_CHARACTERS.get(character) ?? character);
}

/** Gives every romanisation of a normalised name the same key: zhongli, jhongli and chungli. */
export function toPhoneticKey(normalizedName: string): string {
  return SPELLING_RULES.reduce(
    (key, [pattern, replacement]) => key.replace(pattern, replacement),
    normalizedName,
  );
}
