// The college's documents: PDFs and rich-text pages.

import { z } from 'zod';
import { documentSections } from '../rules/documents';
import { limits } from '../rules/limits';
import { id, instant, optionalText, page, searchQuery, text } from './fields';
import type { RouteTable } from './route';

const section = z.enum(documentSections, 'Choose a section');

const documentSummary = z.object({
  id,
  section,
  title: z.string(),
  fileId: id.nullable(),
  fileUrl: z.string().nullable(),
  fileName: z.string().nullable(),
  /** In bytes. */
  fileSize: z.int().nullable(),
  version: z.int(),
  updatedAt: instant,
});
export type DocumentSummary = z.infer<typeof documentSummary>;

const collegeDocument = documentSummary.extend({
  body: z.string().nullable(),
  can: z.object({ edit: z.boolean() }),
});
export type CollegeDocument = z.infer<typeof collegeDocument>;

const documentInput = z.object({
  section,
  title: text(limits.title, 'Give it a title'),
  fileId: id.nullish(),
  body: optionalText(limits.richText).nullish(),
});
export type DocumentInput = z.infer<typeof documentInput>;

const documentQuery = searchQuery.extend({
  /** One section, or several with commas between. */
  section: z
    .string()
    .transform(list => list.split(','))
    .pipe(z.array(section))
    .optional(),
});
export type DocumentQuery = z.infer<typeof documentQuery>;

export const documentRoutes = {
  'GET /documents': {
    summary: "Documents by title. A search also looks in pages' words, and puts titles first",
    access: 'member',
    query: documentQuery,
    response: page(documentSummary),
  },
  'POST /documents': {
    summary: 'Publishes a PDF or a page',
    access: 'staff',
    body: documentInput,
    response: collegeDocument,
    status: 201,
  },
  'GET /documents/:id': { summary: 'One document', access: 'member', response: collegeDocument },
  'PATCH /documents/:id': {
    summary: 'Renames, moves or replaces a document. New content raises its version',
    access: 'staff',
    body: documentInput.partial(),
    response: collegeDocument,
  },
  'DELETE /documents/:id': { summary: 'Removes a document', access: 'staff' },
} satisfies RouteTable;
