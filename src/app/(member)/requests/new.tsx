// Asks for maintenance, IT or house services.

import { router } from 'expo-router';
import { MOST_REQUEST_PHOTOS } from '@domain/rules/requests';
import { PhotosField, SelectField, SwitchField, TextField } from '@/components/form';
import { Button, Group, Screen, Scroll } from '@/components/ui';
import { useRequestForm } from '@/hooks/useRequestForm';
import { choicesOf, requestLooks } from '@/lib/service-labels';
import { toast } from '@/store/feedback.store';

export default function NewRequestScreen() {
  const { control, uploads, submit } = useRequestForm(() => {
    toast('Request submitted');
    router.dismissTo('/requests');
  });
  return (
    <Screen
      title="New service request"
      parent="/services"
      footer={<Button label="Submit request" disabled={uploads.uploading} onPress={submit} />}
    >
      <Scroll>
        <SelectField
          control={control}
          name="category"
          label="Category"
          choices={choicesOf(requestLooks)}
        />
        <TextField control={control} name="location" label="Location" />
        <TextField control={control} name="description" label="Description" multiline />
        <PhotosField
          control={control}
          name="photoIds"
          label="Photos"
          most={MOST_REQUEST_PHOTOS}
          uploads={uploads}
        />
        <Group>
          <SwitchField
            control={control}
            name="urgent"
            label="Urgent"
            hint="It is unsafe, or causing damage now"
          />
          <SwitchField control={control} name="mayEnter" label="Staff may enter while I'm out" />
        </Group>
      </Scroll>
    </Screen>
  );
}
