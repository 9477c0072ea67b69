// Enrols a member, or edits one's details and role.

import { useState } from 'react';
import type { User } from '@domain/contract/people';
import { roleNames, roles } from '@domain/rules/roles';
import { SelectField, TextField } from '@/components/form';
import { Button, Sheet } from '@/components/ui';
import { useEntryForm } from '@/hooks/useEntryForm';
import { usePeopleActions } from '@/hooks/usePeople';
import { toast } from '@/store/feedback.store';

const roleChoices = roles.map(value => ({ value, label: roleNames[value] }));

export function UserSheet({ user, onClose }: { user?: User; onClose: () => void }) {
  const { enrol, change } = usePeopleActions();
  const [initial] = useState({
    name: user?.name ?? '',
    email: user?.email ?? '',
    role: user?.role ?? 'resident',
    room: user?.room ?? '',
    department: user?.department ?? '',
  });
  const { control, submitWith, isDirty } = useEntryForm(initial);

  const save = submitWith(async values => {
    // Only what was edited, so that another admin's change meanwhile isn't undone.
    const edited = Object.entries(values).filter(
      ([field, value]) => value !== initial[field as keyof typeof initial]
    );
    await (user ? change(user.id, Object.fromEntries(edited)) : enrol(values));
    toast(user ? 'Changes saved' : `${values.name.trim()} can now sign in`);
    onClose();
  });

  return (
    <Sheet title={user ? 'Edit member' : 'Enrol a member'} onClose={onClose} unsaved={isDirty}>
      <TextField control={control} name="name" label="Name" autoCapitalize="words" />
      {(!user || user.can.changeEmail) && (
        <TextField
          control={control}
          name="email"
          label="College e-mail"
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
        />
      )}
      <SelectField
        control={control}
        name="role"
        label="Role"
        choices={roleChoices}
        hint={user && 'A new role signs them out everywhere'}
      />
      <TextField control={control} name="room" label="Room (optional)" autoCorrect={false} />
      <TextField control={control} name="department" label="Department (optional)" />
      <Button label={user ? 'Save changes' : 'Enrol member'} onPress={save} />
    </Sheet>
  );
}
