// The sections that documents are filed under, and what a document holds.

export const documentSections = [
  'handbook',
  'policy',
  'safety',
  'key_document',
  'library',
  'guide',
] as const;
export type DocumentSection = (typeof documentSections)[number];

/** These save themselves on every device. */
export const isAlwaysSaved = (section: DocumentSection) => section === 'safety';

interface Content {
  fileId: string | null;
  body: string | null;
}

/** Applies a change. A file replaces a page, a page replaces a file, and either is a new version. */
export function withContent(current: Content & { version: number }, change: Partial<Content>) {
  const { fileId = change.body ? null : current.fileId } = change;
  const { body: written = change.fileId ? null : current.body } = change;
  const body = written || null;
  const replaced = fileId !== current.fileId || body !== current.body;
  return { fileId, body, version: current.version + (replaced ? 1 : 0) };
}

export function contentProblem({ fileId, body }: Content) {
  if (fileId && body) return 'Give a PDF or a page, not both';
  return fileId || body ? null : 'Write the page, or choose a PDF';
}
