// Who is on duty, with one tap to call them.

import { emergencyNumber } from '@domain/rules/duty';
import { Group, Row } from '@/components/ui';
import { useOnDuty } from '@/hooks/useDuty';
import { whenOf } from '@/lib/dates';
import { CallRow } from './CallRow';

export function OnDutyNow() {
  const { current, next } = useOnDuty();
  if (!current) return null;
  const handover = next ? `${next.person.name} is on from ${whenOf(next.startsAt)}. ` : '';
  return (
    <Group>
      {current.map(({ id, person, phone, endsAt }) => (
        <CallRow
          key={id}
          title={`On duty now: ${person.name}`}
          person={person}
          phone={phone}
          detail={`until ${whenOf(endsAt)}`}
        />
      ))}
      {!current.length && (
        <Row
          icon="moon-outline"
          tone="neutral"
          title="Nobody is on duty now"
          caption={`${handover}In an emergency call ${emergencyNumber}.`}
        />
      )}
    </Group>
  );
}
