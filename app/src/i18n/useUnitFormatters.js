import {useMemo} from 'react';
import {useProfile} from '../data/profile/useProfile.js';
import {createUnitFormatters} from './formatters.js';

export function useUnitFormatters() {
  const {units} = useProfile();
  return useMemo(() => createUnitFormatters(units), [units]);
}
