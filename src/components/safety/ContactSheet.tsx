// Adds, changes or removes an emergency contact.

import type { EmergencyContact } from '@domain/contract/duty';
import { TextField } from '@/components/form';
import { Button, Sheet } from '@/components/ui';
import { useContactActions } from '@/hooks/useDuty';
import { useEntryForm } from '@/hooks/useEntryForm';
import { askToRemove } from '@/lib/questions';

export function ContactSheet({
  contact,
  onClose,
}: {
  contact?: EmergencyContact;
  onClose: () => void;
}) {
  const { create, change, remove } = useContactActions();
  const { name = '', phone = '', note = '' } = contact ?? {};
  const { control, isDirty, submitWith } = useEntryForm({ name, phone, note });

  const save = submitWith(async values => {
    await (contact ? change(contact.id, values) : create(values));
    onClose();
  });

  async function confirmRemove(id: string) {
    if (!(await askToRemove(name, 'Members will no longer see this number.'))) return;
    await remove(id);
    onClose();
  }

  return (
    <Sheet title={contact ? 'Edit contact' : 'New contact'} onClose={onClose} unsaved={isDirty}>
      <TextField control={control} name="name" label="Name" />
      <TextField control={control} name="phone" label="Phone" inputMode="tel" />
      <TextField control={control} name="note" label="When to call (optional)" />
      <Button label="Save contact" onPress={save} />
      {contact && (
        <Button variant="danger" label="Remove contact" onPress={() => confirmRemove(contact.id)} />
      )}
    </Sheet>
  );
}
