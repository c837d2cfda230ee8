import { createHash, hash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { unescape } from 'node:querystring';
import { promisify } from 'node:util';
import express from 'express';
import multer from 'multer';
import type { z } from 'zod';
import { invalidField, Refusal, SEARCH_HEADER, sendsQuery, type Route } from '@sesafar/contract';
import { MAX_FILE_BYTES } from '@sesafar/rules';
import { headerOf, queryOf, type Middleware, type Request, type Response } from './exchange';

const MAX_BODY_BYTES = 256 * 1024;

type Reader = (request: Request, response: Response) => Promise<unknown>;

const anyType = { type: () => true, limit: MAX_BODY_BYTES };
const readJson: Reader = promisify(express.json(anyType));
const readText: Reader = promisify(express.text(anyType));
// The parser gives up on a file as it reaches the limit, so the limit is one byte more than the largest file.
const limits = { fileSize: MAX_FILE_BYTES + 1, files: 1, fields: 10, fieldSize: 1024 };

async function readFile(request: Request, response: Response, folder: string): Promise<object> {
  const readMultipart: Reader = promisify(
    multer({ dest: folder, limits, defParamCharset: 'utf8' }).single('file') as Middleware,
  );
  await readMultipart(request, response).catch((error: unknown) => {
    if (error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE') throw new Refusal('file_too_large');
    // An error from a system call is the disk's fault, and not the sender's.
    throw error instanceof Error && 'syscall' in error
      ? error
      : invalidField('file', 'Send one file as multipart form data');
  });
  if (request.file && request.file.size > MAX_FILE_BYTES) throw new Refusal('file_too_large');
  return { ...readQuery(request), file: request.file };
}

/** In `?cursor&tab=`, neither is set. */
function readQuery(request: Request): object {
  const search = headerOf(request, SEARCH_HEADER);
  const query = search ? { ...queryOf(request), q: unescape(search) } : queryOf(request);
  return Object.fromEntries(Object.entries(query).filter(([, value]) => String(value).trim()));
}

async function readFields(route: Route, request: Request, response: Response): Promise<object | undefined> {
  if (sendsQuery(route)) return readQuery(request);
  await (route.body === 'signed' ? readText : readJson)(request, response);
  if (Array.isArray(request.body)) throw invalidField('body', 'Send a JSON object, not a list');
  return route.body === 'signed' ? { payload: request.body, headers: request.headers } : request.body;
}

export function parseInput<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const { data, error } = schema.safeParse(input);
  const issue = error?.issues[0];
  if (issue) throw invalidField(issue.path.join('.') || 'body', issue.message);
  return data as z.output<Schema>;
}

/** With an `uploadFolder`, the body is a file, which is put there. */
export async function readInput(
  route: Route,
  request: Request,
  response: Response,
  uploadFolder?: string,
): Promise<object | undefined> {
  if (!route.input) return undefined;
  const fields = await (uploadFolder
    ? readFile(request, response, uploadFolder)
    : readFields(route, request, response));
  return parseInput(route.input, { ...fields, ...request.params });
}

/** The same for two requests that ask for the same thing. An upload counts by its bytes, whatever its name. */
export async function hashInput({ file }: Request, input: unknown): Promise<string> {
  if (!file) return hash('sha256', JSON.stringify([input]), 'base64url');
  const ofBytes = createHash('sha256');
  for await (const part of createReadStream(file.path)) ofBytes.update(part);
  return ofBytes.digest('base64url');
}
