import {
  type Agreement,
  CONSENT_STATEMENT,
  listAgreementSections,
} from '@dueback/domain/documents/agreement';
import {formatDocumentTime} from '@dueback/domain/documents/rentalSummary';
import {
  buildSignaturePath,
  type Signature,
  SIGNATURE_HEIGHT,
  SIGNATURE_STROKE_WIDTH,
  SIGNATURE_WIDTH,
} from '@dueback/domain/documents/signature';

import {renderOrderPdf} from '../../pdf/orderPdf';
import {
  drawRule,
  drawText,
  PDF_COLORS,
  startSection,
} from '../../pdf/pdfLayout';
import {PAGE_MARGIN, type Pdf} from '../../pdf/renderPdf';

const SIGNATURE_SCALE = 0.22;
const SIGNATURE_SECTION_HEIGHT = 200;

function drawSignature(pdf: Pdf, signature: Signature): void {
  pdf
    .save()
    .translate(PAGE_MARGIN, pdf.y)
    .scale(SIGNATURE_SCALE)
    .lineWidth(SIGNATURE_STROKE_WIDTH)
    .lineCap('round')
    .lineJoin('round')
    .path(buildSignaturePath(signature))
    .stroke(PDF_COLORS.text)
    .restore();
  pdf.y += SIGNATURE_HEIGHT * SIGNATURE_SCALE;
  drawRule(pdf, SIGNATURE_WIDTH * SIGNATURE_SCALE);
}

export function renderAgreementPdf({
  summary,
  terms,
  signer,
  signedAt,
}: Agreement): Promise<Buffer> {
  const signedAtText = `Signed ${formatDocumentTime(signedAt, summary.timezone)}`;
  return renderOrderPdf({
    name: 'Rental agreement',
    summary,
    headerParagraphs: [
      ['body', signer?.signerName],
      ['caption', signedAtText],
    ],
    sections: listAgreementSections(summary),
    drawClosing(pdf) {
      startSection(pdf, 'Rental terms');
      drawText(pdf, 'body', terms);
      startSection(pdf, 'Signature', SIGNATURE_SECTION_HEIGHT);
      drawText(pdf, 'body', CONSENT_STATEMENT);
      if (signer) {
        drawSignature(pdf, signer.signature);
        drawText(pdf, 'strong', signer.signerName);
      } else {
        drawText(
          pdf,
          'caption',
          'The name and signature were erased with the customer’s personal data.',
        );
      }
      drawText(pdf, 'caption', signedAtText);
    },
  });
}
