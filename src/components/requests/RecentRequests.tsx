// The member's latest requests, on the Services hub.

import { router } from 'expo-router';
import { Button, Group, Loaded, Row, Section } from '@/components/ui';
import { useMyRequests } from '@/hooks/useRequests';
import { MyRequestRow } from './RequestRow';

const SHOWN = 3;

export function RecentRequests() {
  const seeAll = (
    <Button variant="plain" label="See all" onPress={() => router.navigate('/requests')} />
  );
  return (
    <Section title="My requests" action={seeAll}>
      <Loaded read={useMyRequests()} skeleton="rows">
        {requests => (
          <Group>
            {requests.slice(0, SHOWN).map(request => (
              <MyRequestRow key={request.id} request={request} />
            ))}
            {!requests.length && (
              <Row
                icon="add"
                title="No requests yet"
                caption="Tell us when something needs fixing"
                onPress={() => router.navigate('/requests/new')}
              />
            )}
          </Group>
        )}
      </Loaded>
    </Section>
  );
}
