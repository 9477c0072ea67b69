import { createMemberStore } from './member-storage';

export const useDrafts = createMemberStore('drafts', {});
