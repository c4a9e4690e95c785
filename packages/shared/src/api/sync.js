import {z} from 'zod';
import {
  BLOB_CHUNK_LENGTH,
  MAX_BLOB_CHUNK_COUNT,
  MAX_RECORD_FIELD_COUNT,
  recordIdSchema,
} from '../schemas/common.js';
import {createBoundedRecordSchema, declareEndpoint, urlIntegerSchema} from './declareEndpoint.js';

export const SYNC_PAGE_SIZE = 100;

const createFieldMapSchema = valueSchema =>
  createBoundedRecordSchema(z.string().max(40), valueSchema, MAX_RECORD_FIELD_COUNT);

/** Increases only if an earlier server would lose part of a change. New fields and types do not need it. */
export const SYNC_PROTOCOL_VERSION = 2;

const recordFields = {
  type: z.string().max(40),
  id: recordIdSchema,
  // null is a tombstone.
  record: createFieldMapSchema(z.unknown()).nullable(),
};

// A writer is one launch of the app; `sequence` counts its transactions.
const editStampSchema = z.object({writerId: z.uuid(), sequence: z.int().positive()});

const revisionSchema = z.int().nonnegative();
const pushedChangeSchema = z.object({
  ...recordFields,
  edits: createFieldMapSchema(editStampSchema),
  // Present after a server restore: `record` also includes every change up to this revision.
  baseRevision: revisionSchema.optional(),
  // The client holds child records, which must return if this edit restores a deleted record.
  hasChildren: z.boolean().optional(),
});

const chunkParamsSchema = z.object({
  blobId: z.uuid(),
  chunkIndex: urlIntegerSchema.lt(MAX_BLOB_CHUNK_COUNT),
});
const chunkSchema = z.object({text: z.string().max(BLOB_CHUNK_LENGTH)});

export const syncEndpoints = {
  getProtocol: declareEndpoint({
    method: 'GET',
    path: '/api/sync/protocol',
    access: 'public',
    response: z.object({version: z.int()}),
  }),
  pushChanges: declareEndpoint({
    method: 'POST',
    path: '/api/sync/changes',
    access: 'confirmedUser',
    rateLimit: 'sync',
    // A phone's batch has at most 300,000 UTF-16 code units.
    bodyLimit: '1mb',
    body: z.object({
      changes: z.array(pushedChangeSchema).max(SYNC_PAGE_SIZE),
      knownRevision: revisionSchema,
    }),
    response: z.object({
      results: z.array(
        z.object({
          status: z.enum(['applied', 'chunksMissing', 'recordDeleted', 'storageFull', 'rejected']),
          missingChunks: z.array(chunkParamsSchema).optional(),
        }),
      ),
      // The last revision of this push. Absent if it reserved none.
      revision: revisionSchema.optional(),
    }),
  }),
  pullChanges: declareEndpoint({
    method: 'GET',
    path: '/api/sync/changes',
    access: 'confirmedUser',
    rateLimit: 'sync',
    query: z.object({cursor: urlIntegerSchema, knownRevision: urlIntegerSchema}),
    response: z.object({
      changes: z.array(z.object(recordFields)),
      cursor: z.int(),
      hasMore: z.boolean(),
    }),
  }),
  uploadChunk: declareEndpoint({
    method: 'PUT',
    path: '/api/sync/blobs/:blobId/:chunkIndex',
    access: 'confirmedUser',
    rateLimit: 'sync',
    bodyLimit: '512kb',
    params: chunkParamsSchema,
    body: chunkSchema,
  }),
  downloadChunk: declareEndpoint({
    method: 'GET',
    path: '/api/sync/blobs/:blobId/:chunkIndex',
    access: 'confirmedUser',
    rateLimit: 'sync',
    params: chunkParamsSchema,
    response: chunkSchema,
  }),
};
