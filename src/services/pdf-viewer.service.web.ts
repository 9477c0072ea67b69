// pdf.js and its viewer, which draws only the pages in view. They are modules that the web app
// serves under /pdfjs, beside the worker, since Metro can't bundle them.

import type * as Pdfjs from 'pdfjs-dist';
import type * as Viewer from 'pdfjs-dist/web/pdf_viewer.mjs';

const at = (path: string) => `${location.origin}/pdfjs/${path}`;
const load = <Module>(path: string): Promise<Module> => import(/* @metro-ignore */ at(path));

export const viewerStyles = '/pdfjs/legacy/web/pdf_viewer.css';

export type MountedPdf = Awaited<ReturnType<typeof mountPdf>>;

export async function mountPdf(
  container: HTMLDivElement,
  url: string,
  onPage: (page: number, pages: number) => void
) {
  // In this order: the viewer looks for the library as it loads.
  const pdfjs = await load<typeof Pdfjs>('legacy/build/pdf.min.mjs');
  const { EventBus, LinkTarget, PDFLinkService, PDFViewer } = await load<typeof Viewer>(
    'legacy/web/pdf_viewer.mjs'
  );
  pdfjs.GlobalWorkerOptions.workerSrc = at('legacy/build/pdf.worker.min.mjs');
  const loading = pdfjs.getDocument({
    url,
    isEvalSupported: false,
    cMapUrl: at('cmaps/'),
    iccUrl: at('iccs/'),
    standardFontDataUrl: at('standard_fonts/'),
    wasmUrl: at('wasm/'),
  });
  const pdf = await loading.promise.catch(error =>
    loading.destroy().then(() => Promise.reject(error))
  );

  const eventBus = new EventBus();
  const linkService = new PDFLinkService({
    eventBus,
    externalLinkTarget: LinkTarget.BLANK,
    ignoreDestinationZoom: true,
  });
  // Forms are drawn but can't be filled in, since nothing here would keep the answers.
  const annotationMode = pdfjs.AnnotationMode.ENABLE;
  const viewer = new PDFViewer({
    container,
    eventBus,
    linkService,
    annotationMode,
    removePageBorders: true,
  });
  let zoom = 1;

  function fit() {
    if (!viewer.pagesCount || !container.clientWidth) return;
    viewer.currentScaleValue = 'page-width';
    if (zoom !== 1) viewer.currentScale *= zoom;
  }
  const resizes = new ResizeObserver(fit);
  eventBus.on('pagechanging', () => onPage(viewer.currentPageNumber, pdf.numPages));
  eventBus.on('pagesinit', () => {
    resizes.observe(container);
    onPage(1, pdf.numPages);
  });
  linkService.setViewer(viewer);
  linkService.setDocument(pdf);
  viewer.setDocument(pdf);

  return {
    setPage: (page: number) => void (viewer.currentPageNumber = page),
    setZoom(factor: number) {
      zoom = factor;
      fit();
    },
    close() {
      resizes.disconnect();
      // Its types omit that null is how the viewer is told to stop drawing.
      viewer.setDocument(null as never);
      return loading.destroy();
    },
  };
}
