// Stands in for the college's login: one tap for a test login, or any enrolled address.

import { useState } from 'react';
import { roleNames } from '@domain/rules/roles';
import { Button, Group, Row, TextBox } from '@/components/ui';
import type { AppParts } from '@/lib/parts';
import { send } from '@/services/http.service';
import { startSession } from '@/services/session.service';
import { testLogins } from '../college';

export const signInByEmail = (email: string) =>
  startSession(() => send({ method: 'post', url: '/auth/session', data: { email } }));

export const TestLoginChooser: AppParts['SignInControl'] = ({ attempt }) => {
  const [typed, setTyped] = useState('');
  const signInAs = (email: string) => () => attempt(() => signInByEmail(email));
  return (
    <>
      <Group>
        {testLogins.map(({ role, name, email }) => (
          <Row
            key={role}
            title={roleNames[role]}
            caption={`${name} · ${email}`}
            onPress={signInAs(email)}
          />
        ))}
      </Group>
      <TextBox
        label="Another address"
        placeholder="Another address"
        inputMode="email"
        autoCapitalize="none"
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={signInAs(typed)}
      />
      <Button label="Sign in with college account" icon="school" onPress={signInAs(typed)} />
    </>
  );
};
