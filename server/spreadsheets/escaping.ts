// What a spreadsheet would run as a formula, and codes that it would strip of zeros or round.
const needsEscape = /^'*(?:[=+\-@\t\r＝＋－＠]|0\d+$|\d{12,}$)/;

export function escapeCell(text: string): string {
  return needsEscape.test(text) ? `'${text}` : text;
}

export function unescapeCell(text: string): string {
  return text.startsWith("'") && needsEscape.test(text) ? text.slice(1) : text;
}
