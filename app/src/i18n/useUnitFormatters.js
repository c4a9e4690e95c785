import {useUnits} from '../data/profile/useUnits.jsx';
import {createUnitFormatters} from './formatters.js';

// Shared by all components, because every list row uses them.
const formattersByUnits = new Map();

export function useUnitFormatters() {
  const units = useUnits();
  if (!formattersByUnits.has(units)) formattersByUnits.set(units, createUnitFormatters(units));
  return formattersByUnits.get(units);
}
