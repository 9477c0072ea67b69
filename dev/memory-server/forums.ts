import type { Me } from '@domain/contract/accounts';
import type { Forum, Post, Report, Thread } from '@domain/contract/forums';
import { maySee, postAbilities, threadAbilities } from '@domain/rules/forums';
import { excerptOf } from '@domain/rules/text';
import { byId, newId, now, pageOf, personOf, removeById, type MemoryHandlers } from './handlers';

export function forumsInMemory() {
  const forums: Forum[] = [
    { id: newId(), name: 'General', description: '', order: 0, lastPostAt: null },
  ];
  const threads: Pick<Thread, 'id' | 'forumId' | 'title' | 'locked' | 'muted'>[] = [];
  const posts: Omit<Post, 'can'>[] = [];
  const reports: Report[] = [];

  const postsFor = (member: Me) =>
    posts
      .filter(post => maySee(member, post))
      .map(post => ({ ...post, can: postAbilities(member, post) }));

  const threadsFor = (member: Me) =>
    postsFor(member)
      .filter(post => post.isOpening)
      .map(({ threadId, authorId, author, body, createdAt, hidden }): Thread => {
        const thread = byId(threads, threadId);
        const replies = posts.filter(
          post => post.threadId === threadId && !post.isOpening && !post.hidden
        );
        return {
          ...thread,
          ...{ authorId, author, createdAt, hidden },
          excerpt: excerptOf(body),
          forumName: byId(forums, thread.forumId).name,
          replyCount: replies.length,
          lastPostAt: replies.at(-1)?.createdAt ?? createdAt,
          can: threadAbilities(member, thread),
        };
      });

  function addPost(member: Me, threadId: string, body: string, isOpening: boolean) {
    const id = newId();
    const author = { authorId: member.id, author: personOf(member) };
    posts.push({
      id,
      threadId,
      ...author,
      body,
      isOpening,
      createdAt: now(),
      editedAt: null,
      hidden: false,
      deleted: false,
    });
    return byId(postsFor(member), id);
  }

  const handlers: MemoryHandlers = {
    'GET /forums': ({ query }) => pageOf(forums, query),
    'POST /forums': ({ body }) => {
      const forum = {
        id: newId(),
        description: '',
        ...body,
        order: forums.length,
        lastPostAt: null,
      };
      forums.push(forum);
      return forum;
    },
    'GET /forums/:id': ({ params }) => byId(forums, params.id),
    'PATCH /forums/:id': ({ params, body }) => {
      const forum = Object.assign(byId(forums, params.id), body);
      removeById(forums, forum.id);
      forums.splice(forum.order, 0, forum);
      forums.forEach((other, order) => Object.assign(other, { order }));
      return forum;
    },
    'GET /forums/:id/threads': ({ member, params, query }) =>
      pageOf(
        threadsFor(member).filter(thread => thread.forumId === params.id),
        query
      ),
    'POST /forums/:id/threads': ({ member, params, body }) => {
      const id = newId();
      threads.push({ id, forumId: params.id, title: body.title, locked: false, muted: false });
      addPost(member, id, body.body, true);
      return byId(threadsFor(member), id);
    },
    'GET /threads/:id': ({ member, params }) => byId(threadsFor(member), params.id),
    'PATCH /threads/:id': ({ member, params, body }) => {
      Object.assign(byId(threads, params.id), body);
      return byId(threadsFor(member), params.id);
    },
    'GET /threads/:id/posts': ({ member, params, query }) =>
      pageOf(
        postsFor(member).filter(post => post.threadId === params.id),
        query
      ),
    'POST /threads/:id/posts': ({ member, params, body }) =>
      addPost(member, params.id, body.body, false),
    'PATCH /posts/:id': ({ member, params, body }) => {
      Object.assign(byId(posts, params.id), body, body.body && { editedAt: now() });
      return byId(postsFor(member), params.id);
    },
    'DELETE /posts/:id': ({ params }) => removeById(posts, params.id),
    'POST /posts/:id/reports': ({ member, params, body: { reason } }) => {
      const { id, threadId, body, author } = byId(posts, params.id);
      const copy = { id, threadId, threadTitle: byId(threads, threadId).title, body, author };
      reports.push({
        ...copy,
        reason,
        reporter: personOf(member),
        postState: 'unchanged',
        createdAt: now(),
      });
    },
    'GET /reports': ({ query }) => pageOf(reports, query),
    'POST /reports/:id/close': ({ params, body }) => {
      removeById(reports, params.id);
      // Here a report shares its post's id.
      byId(posts, params.id).hidden ||= body.hidePost;
    },
  };
  return { handlers, threadsFor };
}
