import {CodedError} from '../../CodedError.js';

export const GPX_LIMITS = {maxMegabytes: 64, maxPointCount: 500_000, maxDepth: 32};

export function assertGpxSize(sizeBytes) {
  const {maxMegabytes} = GPX_LIMITS;
  if (sizeBytes > maxMegabytes * 1024 * 1024) {
    throw new CodedError('gpxTooLarge', `sizeBytes ${sizeBytes} exceeds ${maxMegabytes} MB.`, {
      maxMegabytes,
    });
  }
}
