import {z} from 'zod';

export const BLOB_CHUNK_LENGTH = 64_000;
export const MAX_BLOB_CHUNK_COUNT = 256;
// At three UTF-8 bytes per code unit, this keeps a record's JSON below 256 KB.
export const MAX_RECORD_LENGTH = 85_000;
export const MAX_RECORD_FIELD_COUNT = 64;

export const recordIdSchema = z.string().regex(/^[\w:.+-]{1,128}$/);
export const calendarDateSchema = z.iso.date();
export const clockTimeSchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/);
export const timestampSchema = z.iso.datetime();
export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);
export const terrainClassSchema = z.enum(['flat', 'mountain']);

/** Reference to an immutable text payload stored in chunks of BLOB_CHUNK_LENGTH UTF-16 code units. */
export const blobReferenceSchema = z.object({
  id: z.uuid(),
  chunkCount: z.int().min(1).max(MAX_BLOB_CHUNK_COUNT),
});

/** An optional stored field. It is null, never undefined, so that clearing it survives JSON. */
export const allowNull = schema => schema.nullable().default(null);

/**
 * Declares a stored record type. Storage, sync and export are generic over these definitions.
 * - `fields`: zod shape without `id`. The blob of a `blobReferenceSchema` field is deleted with its reference.
 * - `fieldGroups`: lists of fields that sync as one value.
 * - `constraints`: `{fieldNames, isSatisfied(record)}`; these fields sync as one value only when a
 *   merge would violate the constraint.
 * - `parent`: `{type, field}`; deleting the parent record deletes this one.
 * - `isSynced(record)`: false keeps the record on the phone.
 * - `getPartition(record)`: 'YYYY-MM' of the record; launch reads only recent partitions.
 */
export function defineRecordType({fields, ...options}) {
  return {
    schema: z.object({id: recordIdSchema, ...fields}),
    fieldGroups: [],
    constraints: [],
    parent: null,
    isSynced: () => true,
    getPartition: null,
    ...options,
  };
}

export function splitBlobText(text) {
  const chunkCount = Math.max(1, Math.ceil(text.length / BLOB_CHUNK_LENGTH));
  return Array.from({length: chunkCount}, (_, index) =>
    text.slice(index * BLOB_CHUNK_LENGTH, (index + 1) * BLOB_CHUNK_LENGTH),
  );
}

/** Deep equality of JSON values whose keys are in the same order. */
export const isSameValue = (left, right) =>
  left === right || JSON.stringify(left) === JSON.stringify(right);
