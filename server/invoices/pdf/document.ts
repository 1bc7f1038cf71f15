import { gstStateCodes, stateOfGstin } from '@halbeej/core/shop/gstin';
import { licenceKinds, licenceLabels } from '@halbeej/core/shop/licences';
import { formatPhone } from '@halbeej/core/values/digits';
import { istDate } from '@halbeej/core/values/time';
import type { Printable } from '../reading';
import { drawLineTable, figure } from './lineTable';
import { type Cell, drawRow, finish, newPaper, type Paragraph, WIDTH } from './paper';

const wording = {
  invoice: { title: 'Tax invoice', hindiTitle: 'टैक्स इनवॉइस (पक्का बिल)', total: 'Invoice total' },
  credit_note: { title: 'Credit note', hindiTitle: 'क्रेडिट नोट', total: 'Total credited' },
};

function dayOf(moment: Date): string {
  return istDate(moment).split('-').reverse().join('/');
}

function sideBySide(left: Paragraph[], right: Paragraph[]): Cell[] {
  return [
    { width: WIDTH * 0.58, paragraphs: left },
    { width: WIDTH * 0.42, align: 'right', paragraphs: right },
  ];
}

function letterhead({ kind, seller, number, issuedAt, invoice }: Printable): Cell[] {
  const licences = licenceKinds
    .filter((licence) => seller.licences[licence])
    .map((licence): Paragraph => [
      'hint',
      `${licenceLabels[licence].en}: ${seller.licences[licence]}`,
    ]);
  return sideBySide(
    [
      ['heading', seller.legalName],
      ['body', seller.address],
      ['strong', `GSTIN: ${seller.gstin} (${stateOfGstin(seller.gstin)})`],
      ...licences,
    ],
    [
      ['title', wording[kind].title],
      ['hint', wording[kind].hindiTitle],
      ['strong', `No. ${number}`],
      ['body', `Date: ${dayOf(issuedAt)}`],
      ['body', kind !== 'invoice' && `Against ${invoice.number} of ${dayOf(invoice.issuedAt)}`],
    ],
  );
}

function recipient({ buyer, placeOfSupply, orderNumber }: Printable): Cell[] {
  // Deleting an account blanks all of its address but the state.
  const address = [buyer.line, buyer.landmark, buyer.district, placeOfSupply, buyer.pin];
  return sideBySide(
    [
      ['hint', 'Billed and shipped to / खरीदार'],
      ['strong', buyer.name || 'Account deleted'],
      ['body', address.filter(Boolean).join(', ')],
      ['body', formatPhone(buyer.phone)],
    ],
    [
      ['hint', 'Order / ऑर्डर'],
      ['strong', orderNumber],
      ['body', `Place of supply: ${placeOfSupply} (${gstStateCodes[placeOfSupply]})`],
      ['body', 'Reverse charge: No'],
    ],
  );
}

function closing({ kind, totalPaise, seller }: Printable): Cell[][] {
  return [
    sideBySide(
      [['hint', 'Amounts are after discounts and include GST.']],
      [['heading', `${wording[kind].total}: ₹${figure(totalPaise)}`]],
    ),
    sideBySide(
      [],
      [
        ['body', `For ${seller.legalName}`],
        ['title', ' '],
        ['hint', 'Authorised signatory'],
      ],
    ),
  ];
}

export function drawDocument(document: Printable): Promise<Buffer> {
  const title = `${wording[document.kind].title} ${document.number}`;
  const paper = newPaper(title, document.issuedAt);
  drawRow(paper, letterhead(document), 'ruled');
  drawRow(paper, recipient(document));
  drawLineTable(paper, document, closing(document));
  return finish(paper, title);
}
