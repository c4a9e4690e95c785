import {z} from 'zod';
import {defineRecordType, memoizeByIdentity, recordTypes} from '@ridgepace/shared';

export const RECORD_KEY_PREFIX = 'record/';
const QUARANTINE_KEY_PREFIX = 'quarantine/';
// Marks a synced record as deleted, so that the deletion can be repeated after a server restore.
export const TOMBSTONE_KEY_PREFIX = 'tombstone/';

// Each batch is one native call, so parsing a long history does not block the JS thread as a whole.
const READ_BATCH_SIZE = 500;
// A compiled schema parses 15 times as fast, and compiling it costs as much as this many plain parses.
const MIN_COMPILED_RECORD_COUNT = 50;
// For fewer records, the code that zod would generate by itself does not pay either.
const PARSE_OPTIONS = {jitless: true};

export const storedTypes = {
  ...recordTypes,
  // One entry per record with unsent edits. `edits` maps a field name to its edit stamp.
  outbox: defineRecordType({
    fields: {
      id: z.string(),
      type: z.string(),
      recordId: z.string(),
      isDeletion: z.boolean(),
      edits: z.record(z.string(), z.object({writerId: z.string(), sequence: z.int()})),
      // Set while the whole record, as of this revision, has to be sent to a restored server.
      baseRevision: z.int().optional(),
    },
    isSynced: () => false,
  }),
  // The latest pulled change of a record that this version cannot read. A later version merges it.
  deferredChange: defineRecordType({
    fields: {
      id: z.string(),
      change: z.object({type: z.string(), id: z.string(), record: z.unknown()}),
    },
    isSynced: () => false,
  }),
};

// The stored value of a record also has the fields of later versions, and lacks the defaults of fields
// that nobody has set. Writing and pushing it instead of the record erases nothing for other versions.
const storedValues = new WeakMap();

export const getStoredValue = record => storedValues.get(record) ?? record;

/** Returns `record`, which is stored as `value`. */
export function attachStoredValue(record, value) {
  storedValues.set(record, value);
  return record;
}

/** The record that the stored `value` is in this version: null for null, and undefined if it is invalid. */
export function parseStoredValue(schema, value) {
  if (value === null) return null;
  const record = schema.safeParse(value, PARSE_OPTIONS).data;
  return record && attachStoredValue(record, value);
}

export const getRecordKey = ({type, id}) => `${RECORD_KEY_PREFIX}${type}/${id}`;
export const getOutboxId = (type, id) => `${type}:${id}`;
export const getDeferredRef = ({type, id}) => ({type: 'deferredChange', id: getOutboxId(type, id)});

const compileSchema = memoizeByIdentity(schema => z.compile(schema));

/** The schema of each type in `recordRefs`. */
function selectSchemas(recordRefs) {
  const recordCounts = new Map();
  for (const {type} of recordRefs) recordCounts.set(type, (recordCounts.get(type) ?? 0) + 1);
  const entries = [...recordCounts].map(([type, recordCount]) => {
    const {schema} = storedTypes[type];
    return [type, recordCount < MIN_COMPILED_RECORD_COUNT ? schema : compileSchema(schema)];
  });
  return Object.fromEntries(entries);
}

async function readBatch(storage, recordRefs, schemas) {
  const values = await storage.readValues(recordRefs.map(getRecordKey));
  return recordRefs.map(({type, id}, index) => {
    const record = parseStoredValue(schemas[type], values[index]);
    return {type, id, record: record ?? null, isUnreadable: record === undefined};
  });
}

/**
 * Reads `recordRefs`, each `{type, id}`, and resolves to `{type, id, record, isUnreadable}` entries.
 * An unreadable record counts as absent and is copied to a quarantine key.
 */
export async function readStoredRecords(storage, recordRefs) {
  const schemas = selectSchemas(recordRefs);
  const entries = [];
  for (let index = 0; index < recordRefs.length; index += READ_BATCH_SIZE) {
    const batch = recordRefs.slice(index, index + READ_BATCH_SIZE);
    entries.push(...(await readBatch(storage, batch, schemas)));
  }
  for (const key of entries.filter(entry => entry.isUnreadable).map(getRecordKey)) {
    // The original stays in place, so a full disk does not have to block the read.
    await storage.copyValue(key, QUARANTINE_KEY_PREFIX + key);
  }
  return entries;
}

/**
 * Lists `{type, id, isDeleted}` for every record and tombstone. It omits records with a deferred
 * change, which are outdated.
 */
export async function listCopyRefs(storage) {
  const keys = new Set(await storage.listKeys());
  const recordKeys = [...keys].map(key =>
    key.startsWith(TOMBSTONE_KEY_PREFIX) ? key.slice(TOMBSTONE_KEY_PREFIX.length) : key,
  );
  return [...new Set(recordKeys)]
    .filter(key => key.startsWith(RECORD_KEY_PREFIX))
    .map(key => {
      const [, type, id] = key.split('/');
      return {type, id, isDeleted: !keys.has(key)};
    })
    .filter(
      ({type, id}) => recordTypes[type] && !keys.has(getRecordKey(getDeferredRef({type, id}))),
    );
}
