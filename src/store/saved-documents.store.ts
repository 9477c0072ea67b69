import { createMemberStore } from './member-storage';

export const useSavedDocuments = createMemberStore('saved-documents', {});
