import { DocumentEditor } from '@/components/documents/DocumentEditor';

export default function NewDocumentScreen() {
  return <DocumentEditor />;
}
