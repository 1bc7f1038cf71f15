const LONGEST = 60;

/** Enough of a cell to recognise it in a reply. */
export function excerpt(text: string): string {
  return text.length > LONGEST ? `${text.slice(0, LONGEST)}…` : text;
}
