// Writes a simple A4 PDF: a banner, a heading and paragraphs on each page. ASCII only.

export interface PdfPage {
  heading: string;
  paragraphs: string[];
}

const literal = (text: string) => `(${text.replace(/[\\()]/g, '\\$&')})`;
const wrap = (paragraph: string) => [...(paragraph.match(/\S.{0,60}(?=\s|$)/g) ?? []), ''];

function drawing(title: string, { heading, paragraphs }: PdfPage, number: number) {
  return [
    '0.05 0.45 0.47 rg 0 752 595 90 re f',
    `BT 1 g /Bold 18 Tf 56 790 Td ${literal(title)} Tj ET`,
    `BT 0.07 g /Bold 30 Tf 56 680 Td ${literal(heading)} Tj ET`,
    'BT 0.2 g /Plain 16 Tf 24 TL 56 655 Td',
    ...paragraphs.flatMap(wrap).map(line => `${literal(line)} '`),
    `ET BT 0.45 g /Plain 12 Tf 56 48 Td (${number}) Tj ET`,
  ].join('\n');
}

export function drawPdf(title: string, pages: PdfPage[]) {
  const font = (name: string) => `<< /Type /Font /Subtype /Type1 /BaseFont /${name} >>`;
  const fonts = `<< /Plain ${font('Helvetica')} /Bold ${font('Helvetica-Bold')} >>`;
  const kids = pages.map((_, index) => `${3 + 2 * index} 0 R`).join(' ');
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    `<< /Type /Pages /Count ${pages.length} /Kids [${kids}] /MediaBox [0 0 595 842] /Resources << /Font ${fonts} >> >>`,
    ...pages.flatMap((page, index) => {
      const stream = drawing(title, page, index + 1);
      return [
        `<< /Type /Page /Parent 2 0 R /Contents ${4 + 2 * index} 0 R >>`,
        `<< /Length ${stream.length} >>\nstream\n${stream}\nendstream`,
      ];
    }),
  ];

  let file = '%PDF-1.4\n';
  let table = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  objects.forEach((object, index) => {
    table += `${String(file.length).padStart(10, '0')} 00000 n \n`;
    file += `${index + 1} 0 obj\n${object}\nendobj\n`;
  });
  const trailer = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R >>\nstartxref\n${file.length}`;
  return Buffer.from(`${file}${table}${trailer}\n%%EOF\n`, 'ascii');
}
