import { readFileSync } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { create } from 'fontkit';
import PDFDocument from 'pdfkit';
import { serverFile } from '../../files';

export type Paper = PDFKit.PDFDocument;

const MARGIN = 40;
/** A4 less its margins, in points. */
export const WIDTH = 515;
const BOTTOM = 782;
const PADDING = 5;

const ink = {
  text: '#222222',
  hint: '#666666',
  green: '#2E7D32',
  rule: '#CCCCCC',
  tint: '#EEF6EE',
};

const styles = {
  title: { font: 'bold', size: 18, colour: ink.green },
  heading: { font: 'bold', size: 13, colour: ink.text },
  strong: { font: 'bold', size: 9.5, colour: ink.text },
  body: { font: 'regular', size: 9.5, colour: ink.text },
  hint: { font: 'regular', size: 8.5, colour: ink.hint },
};

/** Parsed once: that takes longer than drawing. pdfkit accepts a parsed font, though its types lag. */
function parseFont(file: string): PDFKit.Mixins.PDFFontSource {
  return create(readFileSync(serverFile('assets', 'fonts', file))) as unknown as Buffer;
}

const fonts = { regular: parseFont('Mukta-Regular.ttf'), bold: parseFont('Mukta-Bold.ttf') };

/** A paragraph with no text takes no room. */
export type Paragraph = [style: keyof typeof styles, text: string | null | undefined | false];

export interface Cell {
  width: number;
  align?: 'right';
  /** A figure shrinks to fit, since one that wrapped would read as two. */
  isFigure?: boolean;
  paragraphs: Paragraph[];
}

export function newPaper(title: string, date: Date): Paper {
  const paper = new PDFDocument({
    size: 'A4',
    // Rows break pages themselves, and the footer lies below them.
    margins: { top: MARGIN, left: MARGIN, right: MARGIN, bottom: 0 },
    bufferPages: true,
    info: { Title: title, CreationDate: date },
  });
  for (const [name, font] of Object.entries(fonts)) paper.registerFont(name, font);
  return paper;
}

/** A word is shaped by the script of its first letter, so Hindi must not run on from Latin. */
function shapeable(text: string): string {
  return text
    .replace(/,?\s*[\r\n]\s*/g, ', ')
    .replace(/\s+/g, ' ')
    .replace(/(?<=\p{sc=Latin}[^\s\p{L}(]*)(?=\(?\p{sc=Devanagari})/gu, ' ');
}

/** Takes up each paragraph's style in turn, and gives its text and height. */
function* typeset(paper: Paper, cell: Cell): Generator<[text: string, height: number]> {
  const width = cell.width - 2 * PADDING;
  for (const [style, words] of cell.paragraphs) {
    if (!words) continue;
    const text = shapeable(words);
    const { font, size, colour } = styles[style];
    paper.font(font).fontSize(size).fillColor(colour);
    if (cell.isFigure) paper.fontSize(size * Math.min(1, (width - 1) / paper.widthOfString(text)));
    yield [text, paper.heightOfString(text, { width })];
  }
}

function heightOf(paper: Paper, cells: Cell[]): number {
  const heights = cells.map((cell) =>
    [...typeset(paper, cell)].reduce((total, [, height]) => total + height, 0),
  );
  return Math.max(...heights) + 2 * PADDING;
}

/** Starts a page unless these rows fit on this one together, and says whether it did. */
export function makeRoom(paper: Paper, ...rows: Cell[][]): boolean {
  const end = rows.reduce((y, cells) => y + heightOf(paper, cells), paper.y);
  if (end > BOTTOM) paper.addPage();
  return end > BOTTOM;
}

export function drawRow(paper: Paper, cells: Cell[], look?: 'ruled' | 'tinted'): void {
  const top = paper.y;
  const height = heightOf(paper, cells);
  if (look === 'tinted') paper.rect(MARGIN, top, WIDTH, height).fill(ink.tint);
  if (look === 'ruled') paper.rect(MARGIN, top + height - 0.5, WIDTH, 0.5).fill(ink.rule);

  let x = MARGIN + PADDING;
  for (const cell of cells) {
    paper.y = top + PADDING;
    for (const [text] of typeset(paper, cell)) {
      paper.text(text, x, paper.y, { width: cell.width - 2 * PADDING, align: cell.align });
    }
    x += cell.width;
  }
  paper.y = top + height;
}

/** Numbers the pages and gives the file. */
export function finish(paper: Paper, footer: string): Promise<Buffer> {
  const { count } = paper.bufferedPageRange();
  for (let page = 1; page <= count; page++) {
    paper.switchToPage(page - 1);
    paper.y = BOTTOM + PADDING;
    drawRow(paper, [
      { width: WIDTH / 2, paragraphs: [['hint', footer]] },
      { width: WIDTH / 2, align: 'right', paragraphs: [['hint', `Page ${page} of ${count}`]] },
    ]);
  }
  paper.end();
  return buffer(paper);
}
