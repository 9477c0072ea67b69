// A row that dials a number with one tap.

import { View } from 'react-native';
import type { Person } from '@domain/contract/fields';
import { dialable } from '@domain/rules/duty';
import { Avatar, IconSquare, Row } from '@/components/ui';
import { openLink } from '@/lib/links';
import { dotted } from '@/lib/words';

export const dial = (phone: string) => openLink(`tel:${dialable(phone)}`);

export function CallRow({
  title,
  phone,
  detail,
  person,
}: {
  title: string;
  phone: string;
  detail: string;
  person?: Person;
}) {
  return (
    <Row
      title={title}
      caption={dotted(phone, detail)}
      leading={person && <Avatar person={person} />}
      trailing={
        <View role="img" aria-label="Call">
          <IconSquare name="call" tone="success" size={44} />
        </View>
      }
      onPress={() => dial(phone)}
    />
  );
}
