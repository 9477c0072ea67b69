import sharp from 'sharp';
import { expect } from 'vitest';
import { DAY } from '@domain/rules/college-time';
import { refusal, statusOf, test } from '@server/__tests__/college';
import { download, pdfOfSize, picture, upload } from './samples';

const bytesOf = async (...request) => Buffer.from(await (await download(...request)).arrayBuffer());
const draftWith = (staff, file) =>
  staff.call('POST /news', {
    body: { title: 'Cup', body: 'We won', status: 'draft', imageIds: [file.id] },
  });

test('a photo comes back upright, without its GPS tags, and with a thumbnail', async ({
  resident,
}) => {
  const sideways = picture(1200, 800)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'S', GPSLatitude: '37/1 48/1 0/1' } });
  const file = await upload(resident, sideways.jpeg().toBuffer(), 'Zoë’s room.png');
  expect(file).toMatchObject({ name: 'Zoë’s room.jpg', mediaType: 'image/jpeg' });
  const { width, height, exif } = await sharp(await bytesOf(resident, file)).metadata();
  expect([width, height, exif]).toEqual([800, 1200, undefined]);
  expect((await sharp(await bytesOf(resident, file, 'thumb')).metadata()).height).toBe(640);
});

test('10 MB comes back whole, and one byte more is refused', async ({ resident }) => {
  const largest = pdfOfSize(10 * 1024 * 1024);
  expect((await bytesOf(resident, await upload(resident, largest))).equals(largest)).toBe(true);
  expect(await statusOf(upload(resident, pdfOfSize(largest.length + 1)))).toBe(413);
});

test('the bytes decide whether a file is accepted', async ({ resident }) => {
  const jpeg = await picture(400, 400).jpeg().toBuffer();
  const tables = jpeg.indexOf(Buffer.from([0xff, 0xc4]));
  const withStrayBytes = Buffer.concat([
    jpeg.subarray(0, tables),
    Buffer.from([1, 2, 3]),
    jpeg.subarray(tables),
  ]);
  expect((await upload(resident, withStrayBytes)).mediaType).toBe('image/jpeg');

  for (const whole of [jpeg, await picture(400, 400).png().toBuffer(), pdfOfSize()]) {
    expect(await refusal(upload(resident, whole.subarray(0, whole.length / 2)))).toMatchObject({
      status: 422,
      message: expect.stringContaining('incomplete'),
    });
  }
  for (const text of ['', 'Just words', '<svg xmlns="http://www.w3.org/2000/svg"/>'])
    expect(await statusOf(upload(resident, text))).toBe(415);
  expect(await statusOf(resident.call('POST /files'))).toBe(422);
});

test('a file is readable by exactly those who may read its record', async ({
  resident,
  staff,
  admin,
}) => {
  const file = await upload(staff);
  const statuses = () =>
    Promise.all(
      [staff, admin, resident].map(async member => (await download(member, file)).status)
    );
  expect(await statuses()).toEqual([200, 404, 404]);
  expect(await statusOf(draftWith(admin, file))).toBe(422);

  const draft = await draftWith(staff, file);
  expect(await statuses()).toEqual([200, 200, 404]);
  await admin.call('PATCH /news/:id', {
    params: draft,
    body: { status: 'published', imageIds: [file.id] },
  });
  expect(await statuses()).toEqual([200, 200, 200]);
  await admin.call('PATCH /news/:id', { params: draft, body: { imageIds: [] } });
  expect(await statuses()).toEqual([200, 404, 404]);
});

test('a PDF is not a picture, and files that were never attached are cleared', async ({
  college,
  staff,
}) => {
  const [pdf, photo] = [await upload(staff, pdfOfSize(), 'menu.pdf'), await upload(staff)];
  expect((await refusal(draftWith(staff, pdf))).fields).toEqual({
    imageIds: "menu.pdf isn't a picture",
  });
  await draftWith(staff, photo);
  college.setTime(Date.now() + 3 * DAY);
  await college.jobs.run('clear unattached files');
  expect([(await download(staff, pdf)).status, (await download(staff, photo)).status]).toEqual([
    404, 200,
  ]);
});
