// Forums, threads, posts and reports.

import { z } from 'zod';
import { limits } from '../rules/limits';
import { flag, id, instant, optionalText, page, pageQuery, person, text } from './fields';
import type { RouteTable } from './route';

const forum = z.object({
  id,
  name: z.string(),
  description: z.string(),
  order: z.int(),
  lastPostAt: instant.nullable(),
});
export type Forum = z.infer<typeof forum>;

const forumInput = z.object({
  name: text(60, 'Give it a name'),
  description: optionalText(limits.title).optional(),
});
export type ForumInput = z.infer<typeof forumInput>;

const forumChange = forumInput.extend({ order: z.int().min(0).max(10_000) }).partial();
export type ForumChange = z.infer<typeof forumChange>;

const threadSummary = z.object({
  id,
  forumId: id,
  title: z.string(),
  excerpt: z.string(),
  authorId: id,
  author: person,
  createdAt: instant,
  lastPostAt: instant,
  replyCount: z.int(),
  locked: z.boolean(),
  hidden: z.boolean(),
});
export type ThreadSummary = z.infer<typeof threadSummary>;

const thread = threadSummary.extend({
  forumName: z.string(),
  muted: z.boolean(),
  can: z.object({ reply: z.boolean(), lock: z.boolean() }),
});
export type Thread = z.infer<typeof thread>;

const postBody = text(limits.message, 'Write something');

const threadInput = z.object({ title: text(limits.title, 'Give it a title'), body: postBody });
export type ThreadInput = z.infer<typeof threadInput>;

const threadChange = z.object({ locked: flag, muted: flag }).partial();
export type ThreadChange = z.infer<typeof threadChange>;

const post = z.object({
  id,
  threadId: id,
  authorId: id,
  author: person,
  body: z.string(),
  createdAt: instant,
  editedAt: instant.nullable(),
  isOpening: z.boolean(),
  hidden: z.boolean(),
  deleted: z.boolean(),
  can: z.object({ edit: z.boolean(), delete: z.boolean(), hide: z.boolean(), report: z.boolean() }),
});
export type Post = z.infer<typeof post>;

const postChange = z.object({ body: postBody, hidden: flag }).partial();
export type PostChange = z.infer<typeof postChange>;

const report = z.object({
  id,
  /** Null once the thread has been deleted. */
  threadId: id.nullable(),
  threadTitle: z.string(),
  /** The post's text when it was reported. */
  body: z.string(),
  postState: z.enum(['unchanged', 'edited', 'hidden', 'deleted']),
  reason: z.string(),
  author: person,
  reporter: person,
  createdAt: instant,
});
export type Report = z.infer<typeof report>;

export const forumRoutes = {
  'GET /forums': {
    summary: 'The forums, in order',
    access: 'member',
    query: pageQuery,
    response: page(forum),
  },
  'POST /forums': {
    summary: 'Adds a forum at the end',
    access: 'staff',
    body: forumInput,
    response: forum,
    status: 201,
  },
  'GET /forums/:id': { summary: 'One forum', access: 'member', response: forum },
  'PATCH /forums/:id': {
    summary: 'Renames a forum or moves it to a place in the order, counted from 0',
    access: 'staff',
    body: forumChange,
    response: forum,
  },
  'GET /forums/:id/threads': {
    summary: "A forum's threads, last active first",
    access: 'member',
    query: pageQuery,
    response: page(threadSummary),
  },
  'POST /forums/:id/threads': {
    summary: 'Starts a thread',
    access: 'member',
    body: threadInput,
    response: thread,
    status: 201,
  },
  'GET /threads/:id': { summary: 'One thread', access: 'member', response: thread },
  'PATCH /threads/:id': {
    summary: 'Locks a thread (staff) or mutes it for me',
    access: 'member',
    body: threadChange,
    response: thread,
  },
  'GET /threads/:id/posts': {
    summary: "A thread's posts, oldest first, the opening post included",
    access: 'member',
    query: pageQuery,
    response: page(post),
  },
  'POST /threads/:id/posts': {
    summary: 'Replies',
    access: 'member',
    body: z.object({ body: postBody }),
    response: post,
    status: 201,
  },
  'PATCH /posts/:id': {
    summary: 'Edits a post (its author) or hides it (staff)',
    access: 'member',
    body: postChange,
    response: post,
  },
  'DELETE /posts/:id': { summary: 'Deletes my post', access: 'member' },
  'POST /posts/:id/reports': {
    summary: 'Reports a post to staff',
    access: 'member',
    body: z.object({ reason: optionalText(limits.note).default('') }),
  },
  'GET /reports': {
    summary: 'Open reports, oldest first',
    access: 'staff',
    query: pageQuery,
    response: page(report),
  },
  'POST /reports/:id/close': {
    summary: 'Closes a report, hiding its post or leaving it',
    access: 'staff',
    body: z.object({ hidePost: flag }),
  },
} satisfies RouteTable;
