import {promisify} from 'node:util';

import {ApiError, createInputError} from '@dueback/domain/api/errors';
import {MAX_UPLOAD_BYTES} from '@dueback/domain/limits';
import express, {type Request, type Response} from 'express';
import multer from 'multer';

const BYTES_PER_KB = 1024;
const MAX_MULTIPART_FIELD_COUNT = 10;

const runMultipartParser = promisify(
  multer({
    limits: {
      fileSize: MAX_UPLOAD_BYTES,
      files: 1,
      fields: MAX_MULTIPART_FIELD_COUNT,
    },
  }).single('file'),
);

export async function readJsonBody(
  request: Request,
  response: Response,
  maxBytes: number,
): Promise<void> {
  // Any content type is read as JSON, so that a missing header cannot make a body be ignored.
  const parser = express.json({limit: maxBytes, type: () => true});
  try {
    await promisify(parser)(request, response);
  } catch (error) {
    throw error instanceof Error && error.name === 'PayloadTooLargeError'
      ? new ApiError(
          'payload_too_large',
          `The request is larger than ${maxBytes / BYTES_PER_KB} KB.`,
        )
      : createInputError('body', 'body: Send a valid JSON object');
  }
}

export async function readMultipartBody(
  request: Request,
  response: Response,
): Promise<void> {
  try {
    await runMultipartParser(request, response);
  } catch (error) {
    throw error instanceof multer.MulterError &&
      error.code === 'LIMIT_FILE_SIZE'
      ? new ApiError(
          'payload_too_large',
          `The file is larger than ${MAX_UPLOAD_BYTES / BYTES_PER_KB ** 2} MB.`,
        )
      : createInputError(
          'file',
          'file: Send multipart form data with one part named file',
        );
  }
}

export function requireUploadedFile(request: Request): Express.Multer.File {
  if (!request.file) {
    throw createInputError('file', 'Choose a file.');
  }
  return request.file;
}
