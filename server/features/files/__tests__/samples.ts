import sharp from 'sharp';

export const picture = (width = 60, height = 40) =>
  sharp({
    create: {
      width,
      height,
      channels: 3,
      background: 'teal',
      noise: { type: 'gaussian', mean: 128, sigma: 30 },
    },
  });

export const pdfOfSize = (size = 100) =>
  Buffer.concat([Buffer.from('%PDF-1.4\n'), Buffer.alloc(size - 14, ' '), Buffer.from('%%EOF')]);

export const upload = async (member, bytes = picture().jpeg().toBuffer(), name = 'photo.jpg') =>
  member.call('POST /files', { file: { bytes: await bytes, name } });

export const download = (member, { id }, size) =>
  member.raw('GET /files/:id', { params: { id }, query: { size } });
