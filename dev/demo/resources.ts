// Documents, a roster of further residents, and some privacy choices.

import { papers } from './documents';
import { drawPdf, type PdfPage } from './pdf';
import type { Stage } from './stage';

const firstNames =
  'Amelia Bao Callum Divya Eamon Farah Georgia Hamish Isla Jun Kirra Luca Maryam Noah Renée Sanjay Yusuf'.split(
    ' '
  );
const lastNames =
  'Anderson Bianchi Campbell Fernando Gupta Huang Ivanov Kelly Nguyen Park Quinn Robinson Tanaka'.split(
    ' '
  );
const departments = ['Arts', 'Commerce', 'Engineering', 'Law', 'Medicine', 'Music', 'Science'];

function rosterLine(index: number) {
  const [first, last, department] = [firstNames, lastNames, departments].map(
    list => list[index % list.length]
  );
  return `${first} ${last},s${270100 + index}@college.example,${'NEW'[index % 3]}${401 + index},${department}`;
}

export async function seedResources({ cast, rewind }: Stage) {
  const { admin } = cast;
  const roster = [
    'Name,Email,Room,Department',
    ...Array.from({ length: 40 }, (_, index) => rosterLine(index)),
  ];
  await admin.call('POST /users/import', {
    query: { apply: 'true' },
    file: { bytes: roster.join('\n'), name: 'roster.csv' },
  });
  for (const member of [admin, cast.staff, cast.priya, cast.tom, cast.linh]) {
    await member.call('PATCH /me', { body: { showEmail: true } });
  }
  await cast.omar.call('PATCH /me', { body: { directoryVisible: false } });

  async function contentOf(title: string, content: string | PdfPage[]) {
    if (typeof content === 'string') return { body: content };
    const file = { bytes: drawPdf(`Banksia College: ${title}`, content), name: `${title}.pdf` };
    return { fileId: (await admin.call('POST /files', { file })).id };
  }
  for (const [index, [section, title, content]] of papers.entries()) {
    rewind({ days: 28 - 2 * index });
    await admin.call('POST /documents', {
      body: { section, title, ...(await contentOf(title, content)) },
    });
  }
}
