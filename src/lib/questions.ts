// The questions that come before deleting and removing.

import { ask } from '@/store/feedback.store';

export const askToDelete = (what: string) =>
  ask({
    title: `Delete ${what}?`,
    message: "This can't be undone.",
    accept: 'Delete',
    destructive: true,
  });

export const askToRemove = (what: string, consequence: string) =>
  ask({ title: `Remove ${what}?`, message: consequence, accept: 'Remove', destructive: true });
