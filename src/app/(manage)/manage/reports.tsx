// Posts that members have reported.

import { ReportCard } from '@/components/forums/ReportCard';
import { PagedList, Screen } from '@/components/ui';
import { useReports } from '@/hooks/useReports';

export default function ReportsScreen() {
  return (
    <Screen title="Reported posts">
      <PagedList
        read={useReports()}
        renderItem={report => <ReportCard report={report} />}
        empty={{
          icon: 'flag-outline',
          title: 'Nothing to review',
          message: 'Posts that members report will wait here.',
        }}
      />
    </Screen>
  );
}
