// The college's documents: PDFs and rich-text pages.

import { documentRoutes } from '@domain/contract/documents';
import { countOf } from '@server/platform/database/presented';
import type { Feature } from '@server/platform/feature';
import { implement } from '@server/platform/http/handlers';
import { changeDocument, createDocument, deleteDocument } from './commands';
import { listDocuments, loadDocument } from './queries';
import { documents } from './tables';

export const documentsFeature: Feature = {
  routes: implement(documentRoutes, {
    'GET /documents': call => listDocuments(call, call.query),
    'POST /documents': async call =>
      loadDocument(call, await call.write(tx => createDocument(tx, call.body))),
    'GET /documents/:id': call => loadDocument(call, call.params.id),
    'PATCH /documents/:id': async call =>
      loadDocument(call, await call.write(tx => changeDocument(tx, call.params.id, call.body))),
    'DELETE /documents/:id': call => call.write(tx => deleteDocument(tx, call.params.id)),
  }),
  fileReaders: { document: async () => true },
  manageCounts: { documents: countOf(documents) },
};
