// Rich text. Its parser loads on first use, since the first screen doesn't need it.

import { lazy, Suspense } from 'react';
import { Skeleton } from './Skeleton';

const RichText = lazy(() => import('./RichText'));

export function Markdown({ source }: { source: string }) {
  return (
    <Suspense fallback={<Skeleton />}>
      <RichText markdown={source} />
    </Suspense>
  );
}
