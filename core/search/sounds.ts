import { isDevanagari } from './split';

/*
 * Both scripts are read into one alphabet, a character to a sound. Besides the plain letters:
 *   @ the vowel that Devanagari leaves unwritten    E ऐ    O ऑ    Y आइ    W औ, आउ
 *   C च    S श    D ड, which may be ड़    H the breath of ख or भ    N the nasal dot
 */

type Rewrite = readonly [pattern: RegExp, replacement: string];

function rewrite(text: string, rules: readonly Rewrite[]): string {
  return rules.reduce((result, [pattern, to]) => result.replace(pattern, to), text);
}

// prettier-ignore
const devanagariSounds: Record<string, string> = {
  क: 'k', ख: 'kH', ग: 'g', घ: 'gH', ङ: 'n', च: 'C', छ: 'CH', ज: 'j', झ: 'jH', ञ: 'n',
  ट: 't', ठ: 'tH', ड: 'D', ढ: 'DH', ण: 'n', त: 't', थ: 'tH', द: 'd', ध: 'dH', न: 'n',
  प: 'p', फ: 'f', ब: 'b', भ: 'bH', म: 'm', य: 'y', र: 'r', ल: 'l', व: 'v',
  श: 'S', ष: 'S', स: 's', ह: 'h', 'ं': 'N', 'ः': 'H', ॐ: 'om',
  अ: '@', आ: 'a', इ: 'i', ई: 'i', उ: 'u', ऊ: 'u', ऋ: 'ri', ए: 'e', ऐ: 'E', ऍ: 'E', ओ: 'o', औ: 'W', ऑ: 'O',
  'ा': 'a', 'ि': 'i', 'ी': 'i', 'ु': 'u', 'ू': 'u', 'ृ': 'ri', 'े': 'e', 'ै': 'E', 'ॅ': 'E', 'ो': 'o', 'ौ': 'W', 'ॉ': 'O',
};

const tidying: Rewrite[] = [
  [/[a@]y?i/g, 'Y'],
  [/[a@]u/g, 'W'],
  [/([iY])y/g, '$1'],
  [/([aeou@])y(?=e)/g, '$1'],
  [/(^|[^aeiouEOYW@])yu/g, '$1u'],
  [/(.)\1+/g, '$1'],
];

function readDevanagari(word: string): string {
  const sounds = word
    .replace(/ज्ञ/g, 'ग्य')
    .replace(/व्ह/g, 'व')
    .replace(/[क-ह](?![ा-्]|$)/g, '$&@')
    .replace(/[^@]/g, (letter) => devanagariSounds[letter] ?? '')
    .replace(/N(?=[pb])/g, 'm');
  return rewrite(sounds, tidying);
}

const romanConsonants: Rewrite[] = [
  [/ph/g, 'f'],
  [/^ch(?=[lr])|ch(?=lor)/g, 'k'],
  [/[tc]?ch/g, 'C'],
  [/sh/g, 'S'],
  [/c(?=[eiy])/g, 's'],
  [/qu(?=[aeio])/g, 'kv'],
  [/[cq]/g, 'k'],
  [/x/g, 'ks'],
  [/wh/g, 'v'],
  [/([kgCjztdb])h/g, '$1H'],
];

const asHindi: Rewrite[] = [
  ...romanConsonants,
  [/w/g, 'v'],
  [/ee/g, 'i'],
  [/oo/g, 'u'],
  [/ea$/, 'ia'],
  [/ey$/, 'e'],
  [/(^|[^a])[ae]i(?=[^y])/g, '$1E'],
  [/ou/g, 'W'],
  [/([^aeiou])y(?![aeiouEW])/g, '$1i'],
  [/a+/g, 'a'],
  ...tidying,
];

const asEnglish: Rewrite[] = [
  [/^k(?=n)|^w(?=r)|^p(?=s)/, ''],
  [/^x/, 'z'],
  [/(.)(?:ti|ss?i|ci)(?=on|a[ln]|ous|en)/g, '$1S'],
  [/ture/g, 'Car'],
  [/eigh/g, 'ay'],
  [/igh/g, 'Y'],
  [/[ao]ugh/g, 'O'],
  [/que$/, 'k'],
  [/gue$/, 'g'],
  [/d?g(?=[eiy])/g, 'j'],
  [/(^|s)ch(?=em|el|o)|ch(?=n)/g, '$1k'],
  ...romanConsonants,
  [/([^aeiou])le(s?)$/, '$1al$2'],
  [/([^aeiour])re(s?)$/, '$1ar$2'],
  [/(^|[^aeiou])a(?=[^aeiouwy]e[sd]?$|Son)/, '$1E'],
  [/(^|[^aeiou])[iy](?=[^aeiouwy]e[sdr]?$|[dtk]r[aeiouE])/g, '$1Y'],
  [/([aeiouyEYO][^aeiou]+)e([sd]?)$/, '$1$2'],
  [/ee|ea|ie|ey$/g, 'i'],
  [/oo|ew|eu|ue$|ui/g, 'u'],
  [/oa|ow$/g, 'o'],
  [/a[iy]|e[iy]/g, 'e'],
  [/au|aw(?![aeiou])/g, 'O'],
  [/ou|ow(?![aeiou])/g, 'W'],
  [/ow/g, 'Ov'],
  [/w/g, 'v'],
  [/y(?![aeiou])/g, 'i'],
  ...tidying,
];

/** How a word may sound. Roman letters are read twice: as Hindi and as English. */
export function soundsOf(word: string): string[] {
  if (isDevanagari(word)) return [readDevanagari(word)];
  return [...new Set([rewrite(word, asHindi), rewrite(word, asEnglish)])];
}

const toPlain: Rewrite[] = [
  // Speech drops the unwritten vowel between two syllables: कीटनाशक is kitnashak.
  [/([aeiouEOYW@]N?[^aeiouEOYW@]H?)@(?=[^aeiouEOYW@]H?[aeiouEOYW@])/g, '$1'],
  [/@/g, 'a'],
  [/[OW]/g, 'o'],
  [/D/g, 'd'],
  [/z/g, 'j'],
  [/[nN](?=h)|N$/g, ''],
  [/N/g, 'n'],
];

const romanLetters: Record<string, string> = { E: 'ai', Y: 'ai', C: 'ch', S: 'sh', H: 'h' };

const toFuller: [inWord: RegExp, Rewrite][] = [
  [/ी./, [/i(?=.)/, 'ee']],
  [/ू/, [/u/, 'oo']],
  [/व/, [/v/, 'w']],
  [/ं$/, [/$/, 'n']],
];

/** The two ways in which a Devanagari word is most often typed: bij and beej, sarso and sarson. */
export function inRoman(word: string): string[] {
  const sound = rewrite(readDevanagari(word), toPlain);
  const short = sound.replace(/[EYCSH]/g, (letter) => romanLetters[letter] ?? letter);
  const rules = toFuller.filter(([inWord]) => inWord.test(word)).map(([, rule]) => rule);
  return [short, rewrite(short, rules)];
}

/** A sound without the distinctions that spellings disagree on. */
function plainSound(sound: string): string {
  return rewrite(sound, toPlain).replace(/E/g, 'e').replace(/S/g, 's');
}

/** English writes ट्रैक as trac and फर्टि as ferti. */
export function startKey(sound: string): string | null {
  const key = plainSound(sound.replace(/E|e(?=r[^aeiou@])/g, 'a'));
  return key.length >= 3 ? key : null;
}

/** Equal for spellings that nobody would tell apart by ear: gehu, gehoon, गेहूँ and गेंहू. */
export function soundKey(sound: string): string {
  const [, start = '', rest = ''] = /^([^aeiouY]*.?)(.*)$/.exec(plainSound(sound)) ?? [];
  // After the first syllable, an `a` or a last `n` is written or left out at will: adarak, sarson.
  return start + rest.replace(/a(?=.)/g, '').replace(/(.[ou])n$/, '$1');
}

const toOutline: Rewrite[] = [
  [/[a@Hhy]|[nN]$/g, ''],
  [/[eEY]/g, 'i'],
  [/[oOW]/g, 'u'],
  [/[Szj]/g, 's'],
  [/C/g, 'k'],
  [/D/g, 'd'],
  [/N/g, 'n'],
  [/v/g, 'b'],
  [/(.)\1+/g, '$1'],
];

/** A rough shape that like sounds share. It finds candidates and decides nothing. */
export function outline(sound: string): string {
  return rewrite(sound, toOutline);
}

/** Rougher still, since English spelling says little about vowels. */
export function skeleton(sound: string): string {
  return outline(sound.replace(/[aeiouEOYW@]/g, ''));
}
