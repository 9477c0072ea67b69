// Lets a member change who can read their case.

import { useWatch } from 'react-hook-form';
import type { SupportCase } from '@domain/contract/cases';
import { Button, Sheet, Text } from '@/components/ui';
import { useCaseActions } from '@/hooks/useCases';
import { useEntryForm } from '@/hooks/useEntryForm';
import { idsOf, ReadersField } from './ReadersField';
import { ReadersNotice } from './ReadersNotice';

export function ReadersSheet({ record, onClose }: { record: SupportCase; onClose: () => void }) {
  const { change } = useCaseActions(record);
  const { control, isDirty, submitWith } = useEntryForm({ readerIds: record.readers });
  const save = submitWith(async ({ readerIds }) => {
    await change({ readerIds: idsOf(readerIds) });
    onClose();
  });
  return (
    <Sheet title="Change readers" onClose={onClose} unsaved={isDirty}>
      <Text color="secondary">New readers see every message so far.</Text>
      <ReadersField control={control} name="readerIds" label="Who can read it" />
      <ReadersNotice member={record.member} readers={useWatch({ control, name: 'readerIds' })} />
      <Button label="Save readers" onPress={save} />
    </Sheet>
  );
}
