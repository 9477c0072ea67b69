// Shows a PDF in the element that takes the returned ref.

import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import type { PdfPagesProps } from '@/components/documents/PdfPages';
import { mountPdf, viewerStyles, type MountedPdf } from '@/services/pdf-viewer.service.web';

export function usePdfViewer({ uri, zoom, ref, ...events }: PdfPagesProps) {
  const container = useRef<HTMLDivElement>(null);
  const [pdf, setPdf] = useState<MountedPdf>();
  const onPage = useEffectEvent(events.onPage);
  const onFailure = useEffectEvent(events.onFailure);

  useEffect(() => {
    if (!container.current) return;
    const mounting = mountPdf(container.current, uri, (page, pages) => onPage(page, pages));
    mounting.then(setPdf, () => onFailure());
    return () =>
      void mounting.then(
        ({ close }) => close(),
        () => {}
      );
  }, [uri]);
  useEffect(() => pdf?.setZoom(zoom), [pdf, zoom]);
  useImperativeHandle(ref, () => ({ setPage: page => pdf?.setPage(page) }), [pdf]);

  return { container, viewerStyles };
}
