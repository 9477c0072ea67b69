// Uploaded pictures and PDFs.

import { z } from 'zod';
import { fileVariants } from '../rules/addresses';
import { id } from './fields';
import type { RouteTable } from './route';

const storedFile = z.object({
  id,
  url: z.string(),
  name: z.string(),
  mediaType: z.string(),
  size: z.int(),
});
export type StoredFile = z.infer<typeof storedFile>;

export const fileRoutes = {
  'POST /files': {
    summary: 'Uploads a picture or a PDF of up to 10 MB',
    access: 'member',
    upload: true,
    response: storedFile,
    status: 201,
  },
  'GET /files/:id': {
    summary: 'A file, for those who may read its record',
    access: 'member',
    query: z.object({ size: z.enum(fileVariants).default('full') }),
    produces: 'application/octet-stream',
  },
} satisfies RouteTable;
