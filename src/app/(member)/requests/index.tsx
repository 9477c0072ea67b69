// The member's service requests.

import { router } from 'expo-router';
import { MyRequestRow } from '@/components/requests/RequestRow';
import { Button, PagedList, Screen } from '@/components/ui';
import { useMyRequests } from '@/hooks/useRequests';

export default function MyRequestsScreen() {
  return (
    <Screen
      title="My requests"
      parent="/services"
      footer={
        <Button label="New request" icon="add" onPress={() => router.navigate('/requests/new')} />
      }
    >
      <PagedList
        grouped
        read={useMyRequests()}
        renderItem={request => <MyRequestRow request={request} />}
        empty={{
          icon: 'construct-outline',
          title: 'No requests yet',
          message: 'Tell us when something needs fixing, and follow it here.',
        }}
      />
    </Screen>
  );
}
