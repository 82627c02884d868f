import { spacePhone } from '@ograda/shared/accounts';
import { create as encodeQr } from 'qrcode';
import { html } from '../../lib/html';
import { i18n } from '../../lib/i18n';
import { printFontFaces } from '../../lib/print-fonts';
import { shareAsPdf } from '../../lib/share';
import { PRINT_COLORS } from '../../theme';
import { posterStyle } from './poster-style';

const STEPS = ['scan', 'prove', 'park'];

const { brand, paper, ink } = PRINT_COLORS;

const MARK = html`
  <svg viewBox="0 0 60 60">
    <rect width="60" height="60" rx="18" fill="${brand}" />
    <path
      d="M23 44a8 8 0 0 1-8-8V24a8 8 0 0 1 8-8h14a8 8 0 0 1 8 8v12a8 8 0 0 1-8 8"
      fill="none"
      stroke="${paper}"
      stroke-width="6"
      stroke-linecap="round"
    />
    <circle cx="30" cy="30" r="4.5" fill="${paper}" />
  </svg>
`;

/** A QR code as one vector shape, which stays sharp at any size. */
function drawQr(text) {
  const { size, data } = encodeQr(text).modules;
  const squares = [...data].map((isDark, index) =>
    isDark ? `M${index % size} ${Math.floor(index / size)}h1v1h-1z` : '',
  );
  return html`<svg viewBox="0 0 ${size} ${size}"><path d="${squares}" fill="${ink}" /></svg>`;
}

/** The name's type size, in hundredths of the page's width: any name covers about the same area. */
const sizeFor = (name) => Math.min(8.5, 36 / Math.sqrt(name.length));

/** The poster is in Romanian, with the admin's language under each line if that differs. */
function posterPage({ name, complexAddress, contactPhone }, { code, joinUrl }, fontFaces) {
  const romanian = i18n.getFixedT('ro', 'invite', 'poster');
  const own = i18n.language !== 'ro' && i18n.getFixedT(null, 'invite', 'poster');
  const inBoth = (key) =>
    html`${romanian(key)}${own && html`<small lang="${i18n.language}">${own(key)}</small>`}`;

  return html`
    <!doctype html>
    <html lang="ro">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${name}</title>
        ${posterStyle(fontFaces)}
      </head>
      <body>
        <main>
          <header>${MARK}<b>ograda</b><small>${complexAddress}</small></header>
          <div>
            <h1 style="font-size: ${sizeFor(name)}cqw">${name}</h1>
            <h2>${inBoth('lead')}</h2>
          </div>
          <figure>
            <div>${drawQr(joinUrl)}</div>
            <figcaption>${inBoth('orType')}<b>${code}</b></figcaption>
          </figure>
          <ol>
            ${STEPS.map((step) => html`<li>${inBoth(step)}</li>`)}
          </ol>
          <footer>
            <b>${joinUrl.replace(/^https?:\/\//, '')}</b>
            <span>${contactPhone && romanian('phone', { phone: spacePhone(contactPhone) })}</span>
          </footer>
        </main>
      </body>
    </html>
  `;
}

export async function sharePoster(association, invite) {
  const page = posterPage(association, invite, await printFontFaces());
  await shareAsPdf(page, { name: `Ograda ${invite.code}.pdf` });
}
