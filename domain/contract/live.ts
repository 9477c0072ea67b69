// Socket events. They can be lost or reordered, so each is a hint to refetch and carries only ids.

export type LiveEvent =
  | 'feed:updated'
  | 'post:new'
  | 'thread:updated'
  | 'forums:updated'
  | 'reports:updated'
  | 'inbox:updated';

export type LiveIds = Record<string, string>;
