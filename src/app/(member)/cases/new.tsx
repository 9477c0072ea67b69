// Opens a support case.

import { router } from 'expo-router';
import { useWatch } from 'react-hook-form';
import type { Person } from '@domain/contract/fields';
import { idsOf, ReadersField } from '@/components/cases/ReadersField';
import { ReadersNotice } from '@/components/cases/ReadersNotice';
import { UrgentHelpNotice } from '@/components/safety/EmergencyContacts';
import { TextField } from '@/components/form';
import { Button, Screen, Scroll } from '@/components/ui';
import { useOpenCase } from '@/hooks/useCases';
import { useEntryForm } from '@/hooks/useEntryForm';
import { useMe } from '@/hooks/useMe';

export default function NewCaseScreen() {
  const openCase = useOpenCase();
  const { control, submitWith } = useEntryForm({
    subject: '',
    body: '',
    readerIds: null as Person[] | null,
  });
  const send = submitWith(async ({ readerIds, ...words }) => {
    const { id } = await openCase({ ...words, readerIds: idsOf(readerIds) });
    router.replace(`/cases/${id}`);
  });

  return (
    <Screen
      title="New support case"
      parent="/cases"
      footer={
        <>
          <ReadersNotice member={useMe()} readers={useWatch({ control, name: 'readerIds' })} />
          <Button label="Send" onPress={send} />
        </>
      }
    >
      <Scroll>
        <UrgentHelpNotice />
        <TextField control={control} name="subject" label="Subject" />
        <TextField control={control} name="body" label="Message" multiline />
        <ReadersField control={control} name="readerIds" label="Who can read it" />
      </Scroll>
    </Screen>
  );
}
