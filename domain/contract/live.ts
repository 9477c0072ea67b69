// Socket events. They can be lost or reordered, so each is a hint to refetch and carries only ids.

export type LiveEvent =
  | 'feed:updated'
  | 'post:new'
  | 'thread:updated'
  | 'forums:updated'
  | 'reports:updated'
  | 'inbox:updated'
  | 'signup:promoted'
  | 'events:updated'
  | 'seats:updated'
  | 'slots:updated'
  | 'appointments:updated'
  | 'places:updated'
  | 'requests:updated'
  | 'case:message'
  | 'cases:updated'
  | 'expenses:updated'
  | 'documents:updated'
  | 'people:updated'
  | 'duty:updated'
  | 'roll-call:updated'
  | 'roll-call:answered';

export type LiveIds = Record<string, string>;
