// A case's live thread and its reply box, as a screen of its own or beside the queue.

import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import type { CaseMessage, SupportCase } from '@domain/contract/cases';
import type { CaseState } from '@domain/rules/cases';
import { Message } from '@/components/queues/Message';
import { Chips, Column, column, Hairline, PagedList, ReplyBox, Screen } from '@/components/ui';
import { useCase, useCaseActions } from '@/hooks/useCases';
import type { Read } from '@/hooks/useRead';
import { space } from '@/theme';
import { CaseHeading } from './CaseHeading';

const afterReply = [
  { value: 'awaiting_member', label: 'Await their reply' },
  { value: 'open', label: 'Keep open' },
  { value: 'resolved', label: 'Resolve' },
] as const;

function Reply({ record }: { record: SupportCase }) {
  const { reply } = useCaseActions(record);
  const [chosen, setChosen] = useState<CaseState>('awaiting_member');
  const state = record.can.replyWithState ? chosen : undefined;
  return (
    <>
      {state && (
        <Chips label="After sending" choices={afterReply} value={state} onChange={setChosen} />
      )}
      <ReplyBox label="Write a reply" onSend={body => reply({ body, state })} />
    </>
  );
}

function Thread({ read }: { read: Read<SupportCase> }) {
  const list = useRef<FlashListRef<CaseMessage>>(null);
  const messages = read.data?.messages;
  const count = messages?.length;
  // A prompt about readers stands above the messages, and must be seen.
  const staysAtTop = Boolean(read.data?.readersPrompt);
  useEffect(() => {
    if (count && count > 1 && !staysAtTop) list.current?.scrollToEnd();
  }, [count, staysAtTop]);

  return (
    <PagedList
      ref={list}
      read={{ ...read, data: messages }}
      header={read.data && <CaseHeading record={read.data} />}
      renderItem={message => <Message {...message} />}
      empty={{ icon: 'chatbubble-outline', title: 'No messages', message: 'Write the first.' }}
    />
  );
}

export function CaseScreen({ id, parent }: { id: string; parent: string }) {
  const read = useCase(id);
  return (
    <Screen title="Support case" parent={parent} footer={read.data && <Reply record={read.data} />}>
      <Thread read={read} />
    </Screen>
  );
}

export function CasePane({ id }: { id: string }) {
  const read = useCase(id);
  return (
    <>
      <Thread read={read} />
      {read.data && (
        <Column gap="sm" style={[column, styles.reply]}>
          <Hairline />
          <Reply record={read.data} />
        </Column>
      )}
    </>
  );
}

const styles = StyleSheet.create({ reply: { paddingBottom: space.xl } });
