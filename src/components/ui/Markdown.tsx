// Rich text. Its parser loads on first use, since the first screen doesn't need it.

import { lazyOr } from '@/lib/lazy-or';
import { Skeleton } from './Skeleton';
import { Text } from './Text';

const RichText = lazyOr(
  () => import('./RichText'),
  ({ markdown }) => <Text variant="reading">{markdown}</Text>
);

export function Markdown({ source }: { source: string }) {
  return <RichText markdown={source} meanwhile={<Skeleton />} />;
}
