// Takes one multipart file to a temporary file, so that many at once don't fill the memory.

import { rm } from 'node:fs/promises';
import { promisify } from 'node:util';
import type { Request, Response } from 'express';
import multer from 'multer';
import { fileTooLarge, limits } from '@domain/rules/limits';
import { excerptOf } from '@domain/rules/text';
import { invalid, tooLarge } from './refusal';

export interface Upload {
  /** Removed when the handler has finished. */
  path: string;
  name: string;
}

const parseMultipart = promisify(
  multer({
    storage: multer.diskStorage({}),
    defParamCharset: 'utf8',
    limits: { fileSize: limits.fileBytes, files: 1, fields: 8, fieldSize: 1024 },
  }).single('file')
);

const noFile = () => invalid('file', 'Send one file, in the multipart field "file"');

export async function receiveUpload(request: Request, response: Response): Promise<Upload> {
  await parseMultipart(request, response).catch((error: NodeJS.ErrnoException) => {
    // A failed system call, such as a full disk, is the server's fault.
    if (error.syscall) throw error;
    throw error.code === 'LIMIT_FILE_SIZE' ? tooLarge(fileTooLarge) : noFile();
  });
  if (!request.file) throw noFile();
  const name = excerptOf(request.file.originalname.replace(/\p{C}/gu, ''), limits.title);
  return { path: request.file.path, name };
}

export const discardUpload = (upload: Upload) => rm(upload.path, { force: true });
