import {decodeCourse, memoizeByIdentity} from '@ridgepace/shared';

const MAX_CACHED_COURSE_COUNT = 8;

// Blobs are immutable, so an entry `{promise, course}` stays valid for as long as its blob id is used.
const getCourseCache = memoizeByIdentity(() => new Map());

/** The course of `race` if it has been loaded, else null. */
export const getCachedCourse = (database, race) =>
  getCourseCache(database).get(race?.course?.id)?.course ?? null;

/** Resolves to the course of `race`, or to null when it has none. */
export async function loadCourse(database, race) {
  const reference = race?.course;
  if (!reference) return null;
  const cache = getCourseCache(database);
  const entry = cache.get(reference.id) ?? {
    promise: database.readBlob(reference).then(decodeCourse),
  };
  // A Map iterates in insertion order, so its first key is the least recently used.
  cache.delete(reference.id);
  cache.set(reference.id, entry);
  if (cache.size > MAX_CACHED_COURSE_COUNT) cache.delete(cache.keys().next().value);
  try {
    entry.course = await entry.promise;
    return entry.course;
  } catch (error) {
    cache.delete(reference.id);
    throw error;
  }
}
