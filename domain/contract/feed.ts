// News, announcements and threads in one list.

import { z } from 'zod';
import { id, instant, page, pageQuery, person } from './fields';
import type { RouteTable } from './route';

const feedItem = z.object({
  id,
  type: z.enum(['news', 'announcement', 'thread']),
  title: z.string(),
  excerpt: z.string(),
  author: person,
  at: instant,
  replyCount: z.int(),
  pinned: z.boolean(),
  isSafety: z.boolean(),
  hidden: z.boolean(),
  forumName: z.string().nullable(),
  imageUrl: z.string().nullable(),
});
export type FeedItem = z.infer<typeof feedItem>;

const feedQuery = pageQuery.extend({ filter: z.enum(['all', 'news', 'forums']).default('all') });
export type FeedQuery = z.infer<typeof feedQuery>;

export const feedRoutes = {
  'GET /feed': {
    summary: 'Pinned announcements, then everything else, newest first',
    access: 'member',
    query: feedQuery,
    response: page(feedItem),
  },
} satisfies RouteTable;
