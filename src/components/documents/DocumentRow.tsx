// A document in a list, and whether it is saved here.

import { router } from 'expo-router';
import type { DocumentSummary } from '@domain/contract/documents';
import { Row, type PillProps, type RowProps } from '@/components/ui';
import { useSavedCopy } from '@/hooks/useOpenDocument';
import { editionOf, fileSize, sectionLabels } from '@/lib/document-labels';

interface Props extends Pick<RowProps, 'onPress'> {
  item: DocumentSummary;
  /** Leaves out the Saved pill. */
  plain?: boolean;
}

export function DocumentRow({ item, plain, onPress }: Props) {
  const saved = useSavedCopy(item.id);
  const { name, ...look } = sectionLabels[item.section];
  const pill: PillProps | false | undefined =
    saved &&
    (saved.version < saved.latestVersion
      ? { label: 'Out of date', tone: 'warning' }
      : !plain && { label: 'Saved', tone: 'success' });
  return (
    <Row
      {...look}
      title={item.title}
      caption={`${name}${item.fileSize ? ` · PDF, ${fileSize(item.fileSize)}` : ''}\n${editionOf(item)}`}
      pill={pill}
      onPress={onPress ?? (() => router.navigate(`/documents/${item.id}`))}
    />
  );
}
