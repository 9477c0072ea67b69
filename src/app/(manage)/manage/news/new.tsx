import { NewsEditor } from '@/components/news/NewsEditor';

export default function NewNewsScreen() {
  return <NewsEditor />;
}
