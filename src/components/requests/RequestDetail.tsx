// A request, for its member or for staff: what was asked, what has happened, and what comes next.

import type { ServiceRequest, TimelineEntry } from '@domain/contract/requests';
import { Message } from '@/components/queues/Message';
import {
  Byline,
  Card,
  Column,
  Icon,
  Inline,
  LinkedText,
  Loaded,
  Pill,
  Scroll,
  Section,
  Text,
  ZoomablePhoto,
} from '@/components/ui';
import { useRequest } from '@/hooks/useRequests';
import { dayAndTime } from '@/lib/dates';
import { requestLooks, requestPills, urgentPill } from '@/lib/service-labels';
import { dotted } from '@/lib/words';
import { RequestActions } from './RequestActions';

function Summary({ request }: { request: ServiceRequest }) {
  const { title, description, photoUrls } = request;
  // A title that wasn't cut short has already given the first sentence.
  const more = description.startsWith(title)
    ? description.slice(title.length).replace(/^[.!?\s]+/, '')
    : description;
  const entry = request.mayEnter ? "staff may enter while I'm out" : "don't enter while I'm out";
  return (
    <Card>
      <Inline wrap>
        <Pill {...requestPills[request.state]} />
        {request.urgent && <Pill {...urgentPill} />}
        <Pill label={requestLooks[request.category].label} />
      </Inline>
      <Text variant="title" heading={2}>
        {title}
      </Text>
      <Byline person={request.member} caption={dotted(request.location, entry)} />
      {more ? <LinkedText text={more} /> : null}
      {photoUrls.length > 0 && (
        <Inline wrap>
          {photoUrls.map((url, index) => (
            <ZoomablePhoto key={url} url={url} label={`Photo ${index + 1}`} side={96} />
          ))}
        </Inline>
      )}
    </Card>
  );
}

function Change({ body, createdAt }: Pick<TimelineEntry, 'body' | 'createdAt'>) {
  return (
    <Inline gap="md">
      <Icon name="radio-button-on" size={16} color="brand" />
      <Column fill gap="none">
        <Text>{body}</Text>
        <Text variant="caption" color="muted">
          {dayAndTime(createdAt)}
        </Text>
      </Column>
    </Inline>
  );
}

function Timeline({ request }: { request: ServiceRequest }) {
  return (
    <Section title="Timeline">
      <Column>
        <Change
          body={`${request.member.name} submitted the request`}
          createdAt={request.createdAt}
        />
        {request.timeline.map(({ id, kind, author, ...entry }) =>
          kind === 'comment' && author ? (
            <Message key={id} author={author} {...entry} />
          ) : (
            <Change key={id} {...entry} />
          )
        )}
      </Column>
    </Section>
  );
}

export function RequestDetail({ id }: { id: string }) {
  const read = useRequest(id);
  return (
    <Scroll onRefresh={read.refetch}>
      <Loaded read={read}>
        {request => (
          <>
            <Summary request={request} />
            <Timeline request={request} />
            <RequestActions request={request} />
          </>
        )}
      </Loaded>
    </Scroll>
  );
}
