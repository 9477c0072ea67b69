// News and announcements.

import { sql } from 'drizzle-orm';
import { newsRoutes } from '@domain/contract/news';
import { countOf } from '@server/platform/database/presented';
import type { Feature } from '@server/platform/feature';
import { implement } from '@server/platform/http/handlers';
import { changeNews, createNews, deleteNews } from './commands';
import { listNews, loadNews, mayReadNews } from './queries';
import { news } from './tables';

export const newsFeature: Feature = {
  routes: implement(newsRoutes, {
    'GET /news': call => listNews(call, call.query),
    'POST /news': async call => loadNews(call, await call.write(tx => createNews(tx, call.body))),
    'GET /news/:id': call => loadNews(call, call.params.id),
    'PATCH /news/:id': async call =>
      loadNews(call, await call.write(tx => changeNews(tx, call.params.id, call.body))),
    'DELETE /news/:id': call => call.write(tx => deleteNews(tx, call.params.id)),
  }),
  fileReaders: { news: mayReadNews },
  manageCounts: { newsDrafts: countOf(news, sql`${news.status} = 'draft'`) },
};
