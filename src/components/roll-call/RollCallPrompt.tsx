// Asks a member whether they are safe, with the numbers to call.

import { useState } from 'react';
import type { MyRollCall } from '@domain/contract/roll-calls';
import { emergencyNumber } from '@domain/rules/duty';
import { rollCallAnswers } from '@domain/rules/roll-calls';
import { CallRow } from '@/components/safety/CallRow';
import { OnDutyNow } from '@/components/safety/OnDutyNow';
import { Button, Column, Field, Group, Notice, Text, TextBox } from '@/components/ui';
import { usePromptFor } from '@/hooks/useMyRollCall';
import { answerLooks } from './answers';

const variants = { safe: 'primary', need_help: 'danger', away: 'secondary' } as const;

/** A call for help goes with one tap. Its note can follow, so `onHelpAsked` should keep this in view. */
export function RollCallPrompt({
  rollCall,
  onHelpAsked,
}: {
  rollCall: MyRollCall;
  onHelpAsked?: () => void;
}) {
  const { unsent, offline, give } = usePromptFor(rollCall);
  const [note, setNote] = useState(unsent?.note ?? rollCall.note);
  const given = rollCall.answer && answerLooks[rollCall.answer];

  return (
    <Column>
      <Text variant="reading" selectable>
        {rollCall.message}
      </Text>
      {unsent && (
        <Notice
          tone="danger"
          icon="cloud-offline-outline"
          message={
            offline
              ? "Your answer wasn't sent, because you're offline. If you need help, call now."
              : "Your answer wasn't sent. Please answer again."
          }
        />
      )}
      {given && !unsent && (
        <Notice
          tone={given.tone}
          icon={given.icon}
          message={`Staff have your answer: ${given.own}. You can change it.`}
        />
      )}
      {rollCall.answer === 'need_help' && (
        <Field label="Where are you, and what do you need? (optional)">
          <TextBox label="Note for staff" value={note} onChangeText={setNote} />
          <Button
            variant="secondary"
            label={note.trim() && note.trim() === rollCall.note ? 'Note sent' : 'Send note'}
            disabled={note.trim() === rollCall.note}
            onPress={() => give({ answer: 'need_help', note })}
          />
        </Field>
      )}
      {rollCallAnswers.map(answer => (
        <Button
          key={answer}
          label={answerLooks[answer].own}
          icon={answerLooks[answer].icon}
          variant={variants[answer]}
          onPress={() =>
            answer === 'need_help'
              ? give({ answer, note }).then(onHelpAsked)
              : give({ answer, note: '' })
          }
        />
      ))}
      <Group>
        <CallRow
          title="In danger? Call now"
          phone={emergencyNumber}
          detail="Police, fire or ambulance"
        />
      </Group>
      <OnDutyNow />
    </Column>
  );
}
