import {PlainMap} from '../../app/src/components/map/PlainMap.jsx';
import {createFakeDevices} from './createFakeDevices.js';

/** The fake devices plus the plain map. The caller adds a `DateTimeInput` for its renderer. */
export function createFakeServices(options) {
  return {...createFakeDevices(options), MapView: PlainMap};
}
