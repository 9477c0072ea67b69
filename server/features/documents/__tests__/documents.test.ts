import { expect } from 'vitest';
import { listen, refusal, statusOf, test } from '@server/__tests__/college';
import { download, pdfOfSize, upload } from '../../files/__tests__/samples';

const publish = (staff, fields) =>
  staff.call('POST /documents', { body: { section: 'handbook', title: 'Handbook', ...fields } });
const change = (staff, { id }, body) =>
  staff.call('PATCH /documents/:id', { params: { id }, body });
const titles = async (member, query) =>
  (await member.call('GET /documents', { query })).items.map(item => item.title);

test('staff publish either a PDF or a page', async ({ resident, staff }) => {
  expect(await statusOf(publish(resident, { body: 'Mine' }))).toBe(403);
  const [pdf, photo] = [await upload(staff, pdfOfSize()), await upload(staff)];
  for (const [fields, message] of [
    [{ body: ' ' }, 'Write the page, or choose a PDF'],
    [{ body: 'Words', fileId: pdf.id }, 'Give a PDF or a page, not both'],
    [{ fileId: photo.id }, "photo.jpg isn't a PDF"],
  ])
    expect((await refusal(publish(staff, fields))).message).toBe(message);
  expect(await publish(staff, { fileId: pdf.id })).toMatchObject({
    fileUrl: pdf.url,
    body: null,
    version: 1,
  });
});

test('the version rises with each new content, and not with a new title', async ({ staff }) => {
  const page = await publish(staff, { body: 'One' });
  expect((await change(staff, page, { title: 'Rules', body: 'One' })).version).toBe(1);
  await Promise.all(['Two', 'Three'].map(body => change(staff, page, { body })));
  const { id: fileId } = await upload(staff, pdfOfSize());
  expect(await change(staff, page, { fileId })).toMatchObject({
    version: 4,
    body: null,
    title: 'Rules',
  });
  expect(await statusOf(change(staff, page, { fileId: null }))).toBe(422);
});

test('a file is readable only while its document holds it', async ({
  college,
  resident,
  staff,
}) => {
  const [first, second] = [await upload(staff, pdfOfSize()), await upload(staff, pdfOfSize())];
  const statuses = () =>
    Promise.all([first, second].map(async file => (await download(resident, file)).status));
  const handbook = await publish(staff, { fileId: first.id });
  expect(await statuses()).toEqual([200, 404]);
  const { heard } = await listen(college, resident);
  await change(staff, handbook, { fileId: second.id });
  expect(await heard()).toEqual([['documents:updated', { documentId: handbook.id }]]);
  expect(await statuses()).toEqual([404, 200]);
  await staff.call('DELETE /documents/:id', { params: handbook });
  expect(await statuses()).toEqual([404, 404]);
  expect(await statusOf(resident.call('GET /documents/:id', { params: handbook }))).toBe(404);
});

test("search finds titles first, then a page's words without its Markdown", async ({
  resident,
  staff,
}) => {
  await publish(staff, {
    title: 'Alcohol',
    section: 'policy',
    body: 'Your **guests** at the [café](https://hidden.example)',
  });
  await publish(staff, { title: 'Guest rules', section: 'guide', body: 'x'.repeat(5000) });
  expect(await titles(resident, { q: 'GUEST' })).toEqual(['Guest rules', 'Alcohol']);
  expect(await titles(resident, { q: 'cafe alco' })).toEqual(['Alcohol']);
  for (const q of ['hidden', '%']) expect(await titles(resident, { q })).toEqual([]);
  expect(await titles(resident, { section: 'library,guide' })).toEqual(['Guest rules']);
  const { nextCursor: cursor } = await resident.call('GET /documents', {
    query: { q: 'guest', limit: 1 },
  });
  expect(await titles(resident, { q: 'guest', cursor })).toEqual(['Alcohol']);
});
