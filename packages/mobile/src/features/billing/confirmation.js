import { formatRon } from '../../lib/format';
import { html } from '../../lib/html';
import { i18n } from '../../lib/i18n';
import { printFontFaces } from '../../lib/print-fonts';
import { shareAsPdf } from '../../lib/share';
import { PRINT_COLORS as COLORS } from '../../theme';
import { listPaymentFacts } from './facts';

/** Opens a settled payment's confirmation in the share sheet, as a PDF. */
export async function shareConfirmation(t, payment) {
  const title = t('confirmation.title');
  const flats = payment.unitLabels.map((label) => label ?? t('collective.noFlat'));
  const facts = [...listPaymentFacts(t, payment), [t('confirmation.number'), payment.id]];

  // prettier-ignore
  const page = html`<!doctype html>
    <html lang="${i18n.language}">
      <head>
        <meta charset="utf-8" />
        <title>${title}</title>
        <style>
          ${await printFontFaces()}
          @page { size: A4; margin: 12mm 0; }
          body { margin: 12mm 22mm; font: 500 11pt/1.45 Manrope, sans-serif; color: ${COLORS.ink}; overflow-wrap: anywhere; }
          h1 { margin: 2mm 0 14mm; font-size: 24pt; letter-spacing: -0.02em; }
          header, h2 { font-size: 10pt; font-weight: 700; letter-spacing: 0.1em; text-transform: uppercase; color: ${COLORS.accent}; }
          strong { font-size: 36pt; letter-spacing: -0.03em; }
          table { width: 100%; margin: 8mm 0; border-collapse: collapse; }
          th, td { padding: 3.5mm 0; border-top: 1px solid ${COLORS.sunken}; text-align: left; vertical-align: top; }
          th { width: 35%; font-weight: 500; color: ${COLORS.muted}; }
          td { font-weight: 700; }
          footer { margin-top: 10mm; font-size: 9pt; color: ${COLORS.muted}; }
        </style>
      </head>
      <body>
        <header>${payment.beneficiary}</header>
        <h1>${title}</h1>
        <div>${t('confirmation.subject')}</div>
        <strong>${formatRon(payment.amountRon)}</strong>
        <table>
          ${facts.map(([label, value]) => html`<tr><th>${label}</th><td>${value}</td></tr>`)}
        </table>
        ${flats.length > 0 && html`<h2>${t('collective.counted')} · ${flats.length}</h2><p>${flats.join('; ')}</p>`}
        <footer>${t('confirmation.note')}</footer>
      </body>
    </html>`;

  await shareAsPdf(page, { name: `${title} ${payment.reference ?? payment.id.slice(0, 8)}.pdf` });
}
