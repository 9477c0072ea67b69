// A PDF's pages on a phone.

import type { Ref } from 'react';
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
  return (
    <Pdf
      ref={ref}
      source={{ uri }}
      trustAllCerts={false}
      fitPolicy={0}
      scale={zoom}
      maxScale={4}
      onLoadComplete={pages => onPage(1, pages)}
      onPageChanged={onPage}
      onPressLink={openLink}
      onError={onFailure}
      style={styles.pages}
    />
  );
}

const styles = StyleSheet.create({ pages: { flex: 1, backgroundColor: 'transparent' } });
