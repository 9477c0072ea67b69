import type { Me } from '@domain/contract/accounts';
import type { SupportCase } from '@domain/contract/cases';
import { caseAbilities, caseSideOf, readersPrompt, stateAfterReply } from '@domain/rules/cases';
import { byId, newId, now, pageOf, personOf, type MemoryHandlers } from './handlers';
import { mentions, newMatter, ownedBy, sidedCollection } from './queues';

type Stored = Omit<SupportCase, 'can' | 'readers' | 'readersPrompt'>;

const messageFrom = (member: Me, body: string) => ({
  id: newId(),
  authorId: member.id,
  author: personOf(member),
  body,
  createdAt: now(),
});

export function casesInMemory(members: Me[]) {
  const { items, find, queueFor } = sidedCollection<Stored>(caseSideOf);

  function load(member: Me, id: string): SupportCase {
    const { item, side } = find(member, id);
    const readers = item.readerIds && item.readerIds.map(named => personOf(byId(members, named)));
    return {
      ...item,
      readers,
      readersPrompt: readersPrompt(readers, null, new Date()),
      can: caseAbilities(side, item.state),
    };
  }

  const handlers: MemoryHandlers = {
    'GET /cases': ({ member, query }) => pageOf(ownedBy(member, items), query),
    'POST /cases': ({ member, body: { body, ...fields } }) => {
      const matter = newMatter(member);
      const messages = [messageFrom(member, body)];
      items.push({ ...matter, ...fields, state: 'open', waitingSince: now(), messages });
      return load(member, matter.id);
    },
    'GET /cases/:id': ({ member, params }) => load(member, params.id),
    'PATCH /cases/:id': ({ member, params, body }) => {
      Object.assign(find(member, params.id).item, body);
      return load(member, params.id);
    },
    'POST /cases/:id/messages': ({ member, params, body }) => {
      const { item, side } = find(member, params.id);
      const message = messageFrom(member, body.body);
      item.messages.push(message);
      item.state = stateAfterReply(side, item.state, body.state);
      return message;
    },
    'GET /queues/cases': ({ member, query }) => {
      const passes = ({ state }: Stored) =>
        query.filter === 'unresolved' ? state !== 'resolved' : state === query.filter;
      const matching = queueFor(member).filter(item => mentions(item.subject, query.q));
      return pageOf(matching.filter(passes), query);
    },
  };
  return { handlers, items };
}
