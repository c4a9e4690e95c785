export function clampNumber(value, minimum, maximum) {
  return Math.min(maximum, Math.max(minimum, value));
}

/** Returns null for a null or undefined `value`. */
export function roundToDecimals(value, fractionDigits) {
  const scale = 10 ** fractionDigits;
  return value == null ? null : Math.round(value * scale) / scale;
}

export const roundToMultiple = (value, step) => Math.round(value / step) * step;

export function sumBy(items, getValue) {
  return items.reduce((total, item) => total + getValue(item), 0);
}

/** Returns null when `values` is empty. */
export function computeMedian(values) {
  if (values.length === 0) return null;
  const sorted = Float64Array.from(values).sort();
  const middleIndex = sorted.length >> 1;
  return sorted.length % 2
    ? sorted[middleIndex]
    : (sorted[middleIndex - 1] + sorted[middleIndex]) / 2;
}

/** Index of the last element of ascending `values` that is ≤ `target`; 0 when there is none. */
export function findFloorIndex(values, target) {
  let lowIndex = 0;
  let highIndex = values.length - 1;
  while (lowIndex < highIndex) {
    const middleIndex = (lowIndex + highIndex + 1) >> 1;
    if (values[middleIndex] <= target) lowIndex = middleIndex;
    else highIndex = middleIndex - 1;
  }
  return lowIndex;
}

/** Returns `findFloorIndex` for `values`, in constant time while targets stay in one interval. */
export function createFloorIndexFinder(values) {
  let index = 0;
  return function findIndex(target) {
    if (!(values[index] <= target && target < values[index + 1]))
      index = findFloorIndex(values, target);
    return index;
  };
}

/** Linear interpolation of `ys` over ascending `xs`, constant beyond both ends. */
export function interpolateSeries(xs, ys, x, index = findFloorIndex(xs, x)) {
  if (index === xs.length - 1 || x <= xs[index]) return ys[index];
  return ys[index] + ((ys[index + 1] - ys[index]) * (x - xs[index])) / (xs[index + 1] - xs[index]);
}
