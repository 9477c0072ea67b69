// A PDF's pages in a browser.

import { usePdfViewer } from '@/hooks/usePdfViewer.web';
import type { PdfPagesProps } from './PdfPages';

const frame = {
  position: 'absolute',
  inset: 0,
  overflow: 'auto scroll',
} as const;

export function PdfPages(props: PdfPagesProps) {
  const { container, viewerStyles } = usePdfViewer(props);
  return (
    <>
      <link rel="stylesheet" href={viewerStyles} />
      <div ref={container} role="document" aria-label="Pages" tabIndex={0} style={frame}>
        <div className="pdfViewer" />
      </div>
    </>
  );
}
