// The hub's four ways in, each saying where the member's matters stand.

import { router } from 'expo-router';
import { dollars } from '@domain/rules/money';
import { counted } from '@domain/rules/text';
import { CounsellingTile } from '@/components/counselling/CounsellingTile';
import { Tile, Tiles } from '@/components/ui';
import { useServicesSummary } from '@/hooks/useQueues';
import { topicLooks } from '@/lib/service-labels';
import { dotted } from '@/lib/words';
import { useDrafts } from '@/store/drafts.store';

const some = (count: number | undefined, words: string) => (count ? `${count} ${words}` : '');

export function ServiceTiles() {
  const mine = useServicesSummary().data;
  const drafts = useDrafts();
  const requests = dotted(
    drafts.request && 'Finish your request',
    some(mine?.requestsInProgress, 'in progress'),
    some(mine?.requestsSubmitted, 'submitted')
  );
  const cases = some(mine?.casesAwaitingMe, 'awaiting you') || some(mine?.casesOpen, 'open');
  const expenses = dotted(
    mine?.totalPendingCents ? `${dollars(mine.totalPendingCents)} pending` : '',
    drafts.expenses.length > 0 && counted(drafts.expenses.length, 'draft')
  );
  return (
    <Tiles>
      <CounsellingTile />
      <Tile
        title="Service request"
        caption={requests || 'Maintenance, IT, house'}
        icon="construct-outline"
        tone="warning"
        onPress={() => router.navigate('/requests/new')}
      />
      <Tile
        {...topicLooks.cases}
        title="Support case"
        caption={cases || 'Talk to staff'}
        onPress={() => router.navigate('/cases')}
      />
      <Tile
        {...topicLooks.expenses}
        title="Expenses"
        caption={expenses || 'Claim money back'}
        onPress={() => router.navigate('/expenses')}
      />
    </Tiles>
  );
}
