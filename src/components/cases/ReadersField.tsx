// Chooses who may read a case: all staff (null), or only those named.

import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { Person } from '@domain/contract/fields';
import { useField, type FieldProps } from '@/components/form';
import {
  Avatar,
  Button,
  Column,
  Field,
  Group,
  IconButton,
  Loaded,
  Row,
  SearchBox,
  Segments,
  Text,
} from '@/components/ui';
import { useMe } from '@/hooks/useMe';
import { useStaffSearch } from '@/hooks/useQueues';

const reaches = [
  { value: 'all', label: 'All staff' },
  { value: 'named', label: 'Only staff I choose' },
] as const;

export const idsOf = (readers: Person[] | null) => readers && readers.map(({ id }) => id);

interface PickerProps {
  chosen: Person[];
  onChange: (chosen: Person[]) => void;
}

function StaffPicker({ chosen, onChange }: PickerProps) {
  const [words, setWords] = useState('');
  const found = useStaffSearch(words);
  const taken = [useMe(), ...chosen].map(({ id }) => id);

  function rowFor(person: Person) {
    const isChosen = chosen.includes(person);
    const toggled = isChosen ? chosen.filter(other => other !== person) : [...chosen, person];
    return (
      <Row
        key={person.id}
        leading={<Avatar person={person} />}
        title={person.name}
        caption={isChosen ? 'Can read this case' : undefined}
        trailing={
          <IconButton
            label={`${isChosen ? 'Remove' : 'Add'} ${person.name}`}
            icon={isChosen ? 'checkmark' : 'add'}
            variant={isChosen ? 'primary' : 'secondary'}
            onPress={() => void onChange(toggled)}
          />
        }
      />
    );
  }

  return (
    <Column>
      {chosen.length > 0 && <Group>{chosen.map(rowFor)}</Group>}
      <SearchBox label="Search staff" onSearch={setWords} />
      <Loaded read={found} skeleton="rows">
        {staff =>
          staff.length ? (
            <Group>{staff.filter(({ id }) => !taken.includes(id)).map(rowFor)}</Group>
          ) : (
            <Text color="secondary">Nobody on staff has that name.</Text>
          )
        }
      </Loaded>
      {found.hasMore && <Button variant="plain" label="Show more" onPress={found.loadMore} />}
    </Column>
  );
}

export function ReadersField<Values extends FieldValues>({
  control,
  name,
  label,
}: FieldProps<Values, Person[] | null>) {
  const { value, onChange, error } = useField(control, name);
  return (
    <>
      <Field label={label} error={error}>
        <Segments
          label={label}
          choices={reaches}
          value={value ? 'named' : 'all'}
          onChange={reach => void onChange(reach === 'named' ? (value ?? []) : null)}
        />
      </Field>
      {value && <StaffPicker chosen={value} onChange={onChange} />}
    </>
  );
}
