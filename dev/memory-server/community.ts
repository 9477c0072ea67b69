// News and forums, and the feed that merges them.

import type { FeedItem } from '@domain/contract/feed';
import { excerptOf } from '@domain/rules/text';
import { forumsInMemory } from './forums';
import { pageOf, type MemoryHandlers } from './handlers';
import { newsInMemory } from './news';

export function communityInMemory() {
  const news = newsInMemory();
  const forums = forumsInMemory();
  const unmarked = {
    replyCount: 0,
    pinned: false,
    isSafety: false,
    hidden: false,
    forumName: null,
    imageUrl: null,
  };

  const handlers: MemoryHandlers = {
    ...news.handlers,
    ...forums.handlers,
    'GET /feed': ({ member, query }) => {
      const published = news.items.flatMap((item): FeedItem[] =>
        item.publishedAt
          ? [
              {
                ...unmarked,
                ...item,
                type: item.isAnnouncement ? 'announcement' : 'news',
                excerpt: excerptOf(item.body),
                at: item.publishedAt,
              },
            ]
          : []
      );
      const threads = forums.threadsFor(member).map((thread): FeedItem => ({
        ...unmarked,
        ...thread,
        type: 'thread',
        at: thread.createdAt,
      }));
      const items = { all: [...published, ...threads], news: published, forums: threads }[
        query.filter
      ];
      return pageOf(
        items.sort((a, b) => +b.pinned - +a.pinned || b.at.localeCompare(a.at)),
        query
      );
    },
  };
  return { handlers };
}
