import type { DirectoryQuery } from '@domain/contract/directory';
import { usePages, useRead } from './useRead';

export const useDirectory = (query: Pick<DirectoryQuery, 'q' | 'filter'>) =>
  usePages('GET /directory', { query }, { keepPrevious: true });

export const useProfileCard = (id: string) => useRead('GET /directory/:id', { params: { id } });
