// A case's subject, state and readers, above its messages.

import { useState } from 'react';
import type { SupportCase } from '@domain/contract/cases';
import { Button, Buttons, Card, Inline, Notice, Pill, Text } from '@/components/ui';
import { useCaseActions } from '@/hooks/useCases';
import { useMe } from '@/hooks/useMe';
import { casePills } from '@/lib/service-labels';
import { ReadersNotice } from './ReadersNotice';
import { ReadersSheet } from './ReadersSheet';

const prompts = {
  unanswered: 'Nobody has replied for two days. You can let other staff read this.',
  none_left: 'The staff you chose have left. Choose new readers so that someone can help.',
};

export function CaseHeading({ record }: { record: SupportCase }) {
  const { change } = useCaseActions(record);
  const [choosing, setChoosing] = useState(false);
  const isResolved = record.state === 'resolved';
  return (
    <Card>
      <Inline>
        <Pill {...casePills(useMe().id === record.userId)[record.state]} />
      </Inline>
      <Text variant="title" heading={2}>
        {record.subject}
      </Text>
      <ReadersNotice member={record.member} readers={record.readers} />
      {record.readersPrompt && (
        <Notice tone="warning" icon="time-outline" message={prompts[record.readersPrompt]} />
      )}
      <Buttons>
        {record.can.changeReaders && (
          <Button
            variant={record.readersPrompt ? 'primary' : 'secondary'}
            label="Change readers"
            onPress={() => setChoosing(true)}
          />
        )}
        <Button
          variant="secondary"
          label={isResolved ? 'Reopen' : 'Mark resolved'}
          onPress={() => change({ state: isResolved ? 'open' : 'resolved' })}
        />
      </Buttons>
      {choosing && <ReadersSheet record={record} onClose={() => setChoosing(false)} />}
    </Card>
  );
}
