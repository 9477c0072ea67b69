// A PDF's pages on a phone.

import { useImperativeHandle, useRef, useState, type Ref } from 'react';
import { StyleSheet } from 'react-native';
import Pdf, { type PdfRef } from 'react-native-pdf';
import { openLink } from '@/lib/links';

export interface PdfPagesProps {
  /** A file on this device. */
  uri: string;
  /** 1 fits the width. */
  zoom: number;
  onPage: (page: number, pages: number) => void;
  onFailure: () => void;
  ref: Ref<PdfRef>;
}

export function PdfPages({ uri, zoom, onPage, onFailure, ref }: PdfPagesProps) {
  const pdf = useRef<PdfRef>(null);
  const shownPage = useRef(1);
  // Unless the prop follows the command, iOS goes back to the first page at the next zoom.
  const [chosenPage, setChosenPage] = useState(1);
  useImperativeHandle(ref, () => ({
    setPage(page) {
      setChosenPage(page);
      pdf.current?.setPage(page);
    },
  }));

  return (
    <Pdf
      ref={pdf}
      page={chosenPage}
      source={{ uri }}
      trustAllCerts={false}
      fitPolicy={0}
      scale={zoom}
      maxScale={4}
      // Android loads it again at each zoom.
      onLoadComplete={pages => onPage(shownPage.current, pages)}
      onPageChanged={(page, pages) => onPage((shownPage.current = page), pages)}
      onPressLink={openLink}
      onError={onFailure}
      style={styles.pages}
    />
  );
}

const styles = StyleSheet.create({ pages: { flex: 1, backgroundColor: 'transparent' } });
