// A reported post, as it read when it was reported.

import { router } from 'expo-router';
import type { Report } from '@domain/contract/forums';
import {
  Button,
  Buttons,
  Byline,
  Card,
  IconButton,
  Inline,
  Notice,
  Pill,
  Text,
} from '@/components/ui';
import { useCloseReport } from '@/hooks/useReports';
import { dayAndTime } from '@/lib/dates';
import { toast } from '@/store/feedback.store';

const since = {
  edited: 'Edited since the report',
  hidden: 'Already hidden',
  deleted: 'Deleted since the report',
};

export function ReportCard({ report }: { report: Report }) {
  const closeReport = useCloseReport();
  const { postState, threadId, reporter, reason } = report;
  const isShowing = postState === 'unchanged' || postState === 'edited';

  async function close(hidePost: boolean) {
    await closeReport(report.id, hidePost);
    toast(hidePost ? 'Post hidden' : 'Report closed');
  }

  return (
    <Card>
      <Inline spread>
        <Byline person={report.author} caption={`In “${report.threadTitle}”`} />
        {threadId && (
          <IconButton
            label="Open the thread"
            icon="open-outline"
            variant="plain"
            onPress={() => router.navigate(`/threads/${threadId}`)}
          />
        )}
      </Inline>
      <Text variant="reading" selectable>
        {report.body}
      </Text>
      {postState !== 'unchanged' && (
        <Inline>
          <Pill label={since[postState]} />
        </Inline>
      )}
      <Notice
        tone="warning"
        icon="flag-outline"
        message={`Reported by ${reporter.name}, ${dayAndTime(report.createdAt)}${reason && `\n${reason}`}`}
      />
      <Buttons>
        <Button
          variant="secondary"
          label={isShowing ? 'Leave it up' : 'Close report'}
          onPress={() => close(false)}
        />
        {isShowing && <Button variant="danger" label="Hide post" onPress={() => close(true)} />}
      </Buttons>
    </Card>
  );
}
