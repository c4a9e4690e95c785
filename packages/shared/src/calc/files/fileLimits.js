import {CodedError} from '../../CodedError.js';

export const MEGABYTE = 1024 * 1024;

export const FILE_LIMITS = {
  // Of a file, and of all that is inflated from it.
  maxMegabytes: 64,
  // JSON is parsed in one call, into objects up to 20 times its size.
  maxJsonMegabytes: 8,
  // Of one XML tag, text or comment.
  maxTokenMegabytes: 4,
  maxPointCount: 500_000,
  maxLineCount: 10_000,
  maxDepth: 32,
  maxEntryCount: 200_000,
};

export function assertFileSize(sizeBytes, maxMegabytes = FILE_LIMITS.maxMegabytes) {
  if (sizeBytes > maxMegabytes * MEGABYTE) {
    throw new CodedError('fileTooLarge', `sizeBytes ${sizeBytes} exceeds ${maxMegabytes} MB.`, {
      maxMegabytes,
    });
  }
}

export function assertPointCount(pointCount) {
  const {maxPointCount} = FILE_LIMITS;
  if (pointCount > maxPointCount) {
    throw new CodedError('fileTooManyPoints', `pointCount exceeds ${maxPointCount}.`, {
      maxPointCount,
    });
  }
}

/** For a limit that no real file reaches. `limitName` is a key of FILE_LIMITS. */
export const createComplexityError = limitName =>
  new CodedError('fileTooComplex', `The file exceeds ${limitName} ${FILE_LIMITS[limitName]}.`);
