// prettier-ignore
const letterNames: Record<string, string> = {
  एफ: 'f', एच: 'h', एल: 'l', एम: 'm', एन: 'n', एस: 's', एक्स: 'x', ए: 'a', बी: 'b', सी: 'c',
  डी: 'd', ई: 'e', जी: 'g', आई: 'i', जेड: 'z', जे: 'j', के: 'k', ओ: 'o', पी: 'p', क्यू: 'q',
  आर: 'r', टी: 't', यू: 'u', वी: 'v', डब्ल्यू: 'w', डब्लू: 'w', वाई: 'y',
};
const letterName = new RegExp(Object.keys(letterNames).join('|'), 'g');

/** डीएपी as dap. Any other word is returned as it is. */
export function asInitials(word: string): string {
  const initials = word.replace(letterName, (name) => letterNames[name] ?? name);
  return /^[a-z]+$/.test(initials) ? initials : word;
}

export function asSingular(word: string): string {
  return word
    .replace(/^(.{3,}(?:[oi]|ch|sh|ss)|.{2,}x)es$|^(.{2,}[^sui])s$/, '$1$2')
    .replace(/^(.{2,})िय[ाो]ं$/, '$1ी')
    .replace(/^(.{2,})इय[ाो]ं$/, '$1ई')
    .replace(/^(.{3,})[ोेएओ]ं$/, '$1');
}

const chemicalKinds = [
  /(?:pho[sz]ph|fo[sz]f|sul(?:ph|f)|nitr|chlor)ate$|(?:स्फ|ल्फ|ट्र|लोर)ेट$/,
  /(?:pho[sz]ph|fo[sz]f|sul(?:ph|f)|nitr|chlor)ite$|(?:स्फ|ल्फ|ट्र|लोर)ा[इई]ट$/,
  /(?:pho[sz]ph|fo[sz]f|sul(?:ph|f)|nitr|chlor)ide$|(?:स्फ|ल्फ|ट्र|लोर)ा[इई]ड$/,
  /^(?:ethyl|[इए]था[इई]ल)$/,
  /^(?:methyl|म[िे]था[इई]ल)$/,
];

/** Some chemicals are a letter apart: zinc phosphate feeds a crop and zinc phosphide kills rats. */
export function chemicalKind(word: string): number | null {
  const kind = chemicalKinds.findIndex((pattern) => pattern.test(word));
  return kind < 0 ? null : kind;
}
