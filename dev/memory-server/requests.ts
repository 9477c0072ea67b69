import type { Me } from '@domain/contract/accounts';
import type { RequestChange, RequestFilter, ServiceRequest } from '@domain/contract/requests';
import { fileUrl } from '@domain/rules/addresses';
import { shiftDay } from '@domain/rules/college-time';
import { sideOf } from '@domain/rules/queues';
import { assigneeAfter, requestAbilities, requestMove, requestTitle } from '@domain/rules/requests';
import { byId, newId, now, pageOf, personOf, type MemoryHandlers } from './handlers';
import { mentions, newMatter, ownedBy, sidedCollection } from './queues';

type Stored = Omit<ServiceRequest, 'can'>;

function passes(item: Stored, filter: RequestFilter, member: Me) {
  if (item.resolvedAt) return filter === 'finished';
  return filter === 'mine'
    ? item.assigneeId === member.id
    : ['open', item.category].includes(filter);
}

export function requestsInMemory(members: Me[]) {
  const { items, find, queueFor } = sidedCollection<Stored>(sideOf);

  function load(member: Me, id: string) {
    const { item, side } = find(member, id);
    return { ...item, can: requestAbilities(side, item.state) };
  }

  function change(member: Me, id: string, given: RequestChange) {
    const { state, comment } = given;
    const { item } = find(member, id);
    item.assigneeId = assigneeAfter(item, given, member.id);
    item.assignee = item.assigneeId ? personOf(byId(members, item.assigneeId)) : null;
    const entry = () => ({ id: newId(), author: personOf(member), createdAt: now() });
    const move = state && requestMove(item.state, state);
    if (move) {
      item.timeline.push({ ...entry(), kind: 'change', body: `${member.name} ${move.deed}` });
      Object.assign(item, { state, resolvedAt: state === 'in_progress' ? null : now() });
    }
    if (comment) item.timeline.push({ ...entry(), kind: 'comment', body: comment });
    item.version++;
    return load(member, id);
  }

  const handlers: MemoryHandlers = {
    'GET /requests': ({ member, query }) => pageOf(ownedBy(member, items), query),
    'POST /requests': ({ member, body: { photoIds, ...fields } }) => {
      const matter = newMatter(member);
      items.push({
        ...matter,
        ...fields,
        title: requestTitle(fields.description),
        photoUrls: photoIds.map(fileUrl),
        state: 'submitted',
        assigneeId: null,
        assignee: null,
        resolvedAt: null,
        timeline: [],
      });
      return load(member, matter.id);
    },
    'GET /requests/:id': ({ member, params }) => load(member, params.id),
    'PATCH /requests/:id': ({ member, params, body }) => change(member, params.id, body),
    'POST /requests/:id/comments': ({ member, params, body }) => change(member, params.id, body),
    'GET /queues/requests': ({ member, query }) =>
      pageOf(
        queueFor(member).filter(
          item => passes(item, query.filter, member) && mentions(item.description, query.q)
        ),
        query
      ),
    'GET /queues/requests/weeks': () => {
      const monday = shiftDay(now().slice(0, 10), -((new Date().getUTCDay() + 6) % 7));
      const resolved = items.filter(item => item.resolvedAt).length;
      return { weeks: [{ monday, opened: items.length, resolved }] };
    },
  };
  return { handlers, items };
}
