// Forums, threads, posts and reports.

import { forumRoutes } from '@domain/contract/forums';
import type { Feature } from '@server/platform/feature';
import { implement } from '@server/platform/http/handlers';
import { changeForum, createForum } from './forum-commands';
import { listForums, loadForum } from './forum-queries';
import { changePost, deletePost } from './post-commands';
import { listPosts, loadPost } from './post-queries';
import { reply } from './reply';
import { closeReport, reportPost } from './report-commands';
import { listReports, openReportCount } from './report-queries';
import { changeThread, startThread } from './thread-commands';
import { listThreads, loadThread } from './thread-queries';

export const forumsFeature: Feature = {
  routes: implement(forumRoutes, {
    'GET /forums': call => listForums(call, call.query),
    'POST /forums': async call =>
      loadForum(call, await call.write(tx => createForum(tx, call.body))),
    'GET /forums/:id': call => loadForum(call, call.params.id),
    'PATCH /forums/:id': async call =>
      loadForum(call, await call.write(tx => changeForum(tx, call.params.id, call.body))),

    'GET /forums/:id/threads': call => listThreads(call, call.params.id, call.query),
    'POST /forums/:id/threads': async call =>
      loadThread(call, await call.write(tx => startThread(tx, call.params.id, call.body))),
    'GET /threads/:id': call => loadThread(call, call.params.id),
    'PATCH /threads/:id': async call =>
      loadThread(call, await call.write(tx => changeThread(tx, call.params.id, call.body))),

    'GET /threads/:id/posts': call => listPosts(call, call.params.id, call.query),
    'POST /threads/:id/posts': async call =>
      loadPost(call, await call.write(tx => reply(tx, call.params.id, call.body.body))),
    'PATCH /posts/:id': async call =>
      loadPost(call, await call.write(tx => changePost(tx, call.params.id, call.body))),
    'DELETE /posts/:id': call => call.write(tx => deletePost(tx, call.params.id)),

    'POST /posts/:id/reports': call =>
      call.write(tx => reportPost(tx, call.params.id, call.body.reason)),
    'GET /reports': call => listReports(call, call.query),
    'POST /reports/:id/close': call =>
      call.write(tx => closeReport(tx, call.params.id, call.body.hidePost)),
  }),
  manageCounts: { reports: openReportCount },
};
