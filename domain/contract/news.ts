// News and announcements.

import { z } from 'zod';
import { limits } from '../rules/limits';
import { newsStatuses } from '../rules/news';
import { flag, id, instant, page, pageQuery, person, text } from './fields';
import type { RouteTable } from './route';

const status = z.enum(newsStatuses, 'Choose draft or published');
export type NewsStatus = z.infer<typeof status>;

const newsSummary = z.object({
  id,
  title: z.string(),
  status,
  isAnnouncement: z.boolean(),
  isSafety: z.boolean(),
  pinned: z.boolean(),
  authorId: id,
  author: person,
  publishedAt: instant.nullable(),
  updatedAt: instant,
});
export type NewsSummary = z.infer<typeof newsSummary>;

const newsItem = newsSummary.extend({
  body: z.string(),
  imageIds: z.array(id),
  imageUrls: z.array(z.string()),
  can: z.object({ edit: z.boolean() }),
});
export type NewsItem = z.infer<typeof newsItem>;

const newsInput = z.object({
  title: text(limits.title, 'Give it a title'),
  body: text(limits.richText, 'Write something'),
  status,
  imageIds: z
    .array(id)
    .max(limits.newsImages, `Add at most ${limits.newsImages} images`)
    .optional(),
  isAnnouncement: flag.optional(),
  isSafety: flag.optional(),
  pinned: flag.optional(),
});
export type NewsInput = z.infer<typeof newsInput>;

export const newsRoutes = {
  'GET /news': {
    summary: 'Drafts or published items, last changed first',
    access: 'staff',
    query: pageQuery.extend({ status: status.default('published') }),
    response: page(newsSummary),
  },
  'POST /news': {
    summary: 'Saves a draft or publishes',
    access: 'staff',
    body: newsInput,
    response: newsItem,
    status: 201,
  },
  'GET /news/:id': { summary: 'One item', access: 'member', response: newsItem },
  'PATCH /news/:id': {
    summary: 'Edits, publishes, withdraws or pins an item',
    access: 'staff',
    body: newsInput.partial(),
    response: newsItem,
  },
  'DELETE /news/:id': { summary: 'Deletes an item', access: 'staff' },
} satisfies RouteTable;
