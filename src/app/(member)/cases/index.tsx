// The member's support cases.

import { router } from 'expo-router';
import { CaseRow } from '@/components/cases/CaseRow';
import { Button, PagedList, Screen } from '@/components/ui';
import { useMyCases } from '@/hooks/useCases';

export default function MyCasesScreen() {
  return (
    <Screen
      title="Support cases"
      parent="/services"
      footer={<Button label="New case" icon="add" onPress={() => router.navigate('/cases/new')} />}
    >
      <PagedList
        grouped
        read={useMyCases()}
        renderItem={summary => (
          <CaseRow summary={summary} onPress={() => router.navigate(`/cases/${summary.id}`)} />
        )}
        empty={{
          icon: 'chatbubbles-outline',
          title: 'No cases',
          message: 'Ask staff about anything, large or small. You choose who reads it.',
        }}
      />
    </Screen>
  );
}
