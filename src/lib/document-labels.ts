// How documents and their sections are named and drawn.

import type { DocumentSummary } from '@domain/contract/documents';
import type { DocumentSection } from '@domain/rules/documents';
import type { IconName } from '@/components/ui';
import type { Tone } from '@/theme';
import { dayOf, shortDay } from './dates';

interface Look {
  icon: IconName;
  tone: Tone;
}

export const sectionLabels: Record<DocumentSection, Look & { name: string }> = {
  handbook: { name: 'Handbook', icon: 'book-outline', tone: 'brand' },
  policy: { name: 'Policy', icon: 'reader-outline', tone: 'brand' },
  safety: { name: 'Safety', icon: 'shield-checkmark-outline', tone: 'danger' },
  key_document: { name: 'Key document', icon: 'document-text-outline', tone: 'neutral' },
  library: { name: 'Library', icon: 'library-outline', tone: 'warning' },
  guide: { name: 'Guide', icon: 'compass-outline', tone: 'warning' },
};

export interface Shelf {
  title: string;
  sections: [DocumentSection, ...DocumentSection[]];
}

export const shelves = {
  handbook: { title: 'Handbook and policies', sections: ['handbook', 'policy'] },
  safety: { title: 'Safety', sections: ['safety'] },
  key: { title: 'Documents', sections: ['key_document'] },
  library: { title: 'Library and guides', sections: ['library', 'guide'] },
} satisfies Record<string, Shelf>;

export function fileSize(bytes: number) {
  const kilobytes = Math.ceil(bytes / 1024);
  return kilobytes < 1000 ? `${kilobytes} KB` : `${(kilobytes / 1024).toFixed(1)} MB`;
}

/** "Version 2 · 10 Mar" */
export const editionOf = ({ version, updatedAt }: DocumentSummary) =>
  `Version ${version} · ${shortDay(dayOf(updatedAt))}`;
