import sharp from 'sharp';

const TITLES = { ownership: 'EXTRAS DE CARTE FUNCIARĂ', tenancy: 'CONTRACT DE ÎNCHIRIERE' };
const HOLDERS = { ownership: 'Proprietar', tenancy: 'Chiriaș' };

const linesOf = ({ type, name, address, unitLabel }) => [
  `${HOLDERS[type]}: ${name}`,
  `Imobil: ${address}`,
  `Unitate: ${unitLabel}`,
  'Suprafață utilă: 58,40 mp',
  'Document inventat, fără valoare juridică.',
];

/** A proof of residence, as if photographed on a table. */
export function photographProof(facts, { blurred }) {
  const lines = linesOf(facts).map(
    (line, row) => `<text x="60" y="${210 + row * 44}">${line}</text>`,
  );
  const smallPrint = [520, 500, 515, 340, 510, 520, 260].map(
    (width, row) =>
      `<rect x="60" y="${460 + row * 30}" width="${width}" height="8" fill="#cfcbc0"/>`,
  );
  const photo = sharp(
    Buffer.from(`
      <svg xmlns="http://www.w3.org/2000/svg" width="760" height="1000">
        <rect width="760" height="1000" fill="#7a5c41"/>
        <g transform="translate(72 44) rotate(1.5)" font-family="serif" font-size="21" fill="#26262b">
          <rect x="6" y="8" width="640" height="900" fill="#0004"/>
          <rect width="640" height="900" fill="#f7f4ea"/>
          <text x="320" y="110" font-size="28" font-weight="bold" text-anchor="middle">${TITLES[facts.type]}</text>
          <path d="M60 140h520" stroke="#26262b"/>
          ${lines.join('')}${smallPrint.join('')}
          <g fill="none" stroke="#2f4c9c" stroke-width="3">
            <circle cx="150" cy="780" r="62"/><circle cx="150" cy="780" r="54"/>
            <path d="M390 800c30-80 45-70 25-5s40-55 45-20 25-30 35-5 40-5 80-15"/>
          </g>
          <text x="150" y="786" font-size="16" text-anchor="middle" fill="#2f4c9c">SPECIMEN</text>
        </g>
      </svg>`),
  );
  return photo
    .blur(blurred ? 7 : false)
    .jpeg()
    .toBuffer();
}

/** The same as a one-page PDF, whose built-in typeface has no Romanian accents. */
export function printProof(facts) {
  const show = (line) => `(${line.normalize('NFD').replace(/\p{M}/gu, '')}) Tj`;
  const lines = linesOf(facts).map((line) => `0 -32 Td ${show(line)}`);
  const content = `BT /F 20 Tf 72 740 Td ${show(TITLES[facts.type])} /F 14 Tf ${lines.join(' ')} ET`;
  const objects = [
    '<</Type/Catalog/Pages 2 0 R>>',
    '<</Type/Pages/Kids[3 0 R]/Count 1>>',
    '<</Type/Page/Parent 2 0 R/MediaBox[0 0 595 842]/Contents 4 0 R/Resources<</Font<</F 5 0 R>>>>>>',
    `<</Length ${content.length}>>\nstream\n${content}\nendstream`,
    '<</Type/Font/Subtype/Type1/BaseFont/Times-Roman>>',
  ];

  let body = '%PDF-1.4\n';
  let index = 'xref\n0 6\n0000000000 65535 f \n';
  objects.forEach((object, place) => {
    index += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${place + 1} 0 obj\n${object}\nendobj\n`;
  });
  const trailer = `trailer\n<</Size 6/Root 1 0 R>>\nstartxref\n${body.length}\n%%EOF\n`;
  return Buffer.from(body + index + trailer);
}
