// Save offline, its progress, and removing the saved copy.

import type { DocumentSummary } from '@domain/contract/documents';
import { isAlwaysSaved } from '@domain/rules/documents';
import { Button, Inline, Pill, ProgressBar, Text } from '@/components/ui';
import { removeSavedCopy, saveDocument, useSavedCopy } from '@/hooks/useOpenDocument';
import { askToRemove } from '@/lib/questions';
import { useSaveProgress } from '@/store/saved-documents.store';

export async function confirmRemoval({ id, title }: DocumentSummary) {
  if (await askToRemove('the saved copy', `You'll need a connection to open “${title}”.`))
    await removeSavedCopy(id);
}

export function SaveControl({ item }: { item: DocumentSummary }) {
  const saved = useSavedCopy(item.id);
  const progress = useSaveProgress(shares => shares[item.id]);
  const save = () => saveDocument(item.id);

  if (progress !== undefined) {
    return (
      <>
        <Text variant="label">Saving, {Math.round(progress * 100)}%</Text>
        <ProgressBar label="Saving" share={progress} />
      </>
    );
  }
  if (!saved) return <Button label="Save offline" icon="download-outline" onPress={save} />;
  if (saved.version < saved.latestVersion) {
    return (
      <Inline spread wrap>
        <Pill label="Out of date" tone="warning" icon="alert-circle" />
        <Button variant="plain" label={`Get version ${saved.latestVersion}`} onPress={save} />
      </Inline>
    );
  }
  return (
    <Inline spread wrap>
      <Pill label="Saved on this device" tone="success" icon="checkmark-circle" />
      {isAlwaysSaved(item.section) ? (
        <Text variant="caption" color="muted">
          Always kept, for safety
        </Text>
      ) : (
        <Button variant="plain" label="Remove" onPress={() => confirmRemoval(item)} />
      )}
    </Inline>
  );
}
