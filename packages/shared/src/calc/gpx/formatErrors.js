// Names the formats that runners pick in place of a GPX file.
import {CodedError} from '../../CodedError.js';

const SIGNATURES = [
  {offset: 0, text: 'PK\x03\x04', code: 'gpxIsArchive', format: 'ZIP'},
  {offset: 0, text: '\x1f\x8b', code: 'gpxIsArchive', format: 'GZIP'},
  {offset: 8, text: '.FIT', code: 'gpxOtherFormat', format: 'FIT'},
  {offset: 0, text: '%PDF', code: 'gpxOtherFormat', format: 'PDF'},
];

const ROOT_ELEMENTS = new Map([
  ['trainingcenterdatabase', {code: 'gpxOtherFormat', format: 'TCX'}],
  ['kml', {code: 'gpxOtherFormat', format: 'KML'}],
  ['html', {code: 'gpxIsWebPage', format: 'HTML'}],
]);

const createFormatError = ({code, format}) =>
  new CodedError(code, `Expected GPX; the format is ${format}.`, {format});

export function assertNoBinarySignature(bytes) {
  const header = String.fromCharCode(...bytes.subarray(0, 12));
  const signature = SIGNATURES.find(({offset, text}) => header.startsWith(text, offset));
  if (signature) throw createFormatError(signature);
}

/** `rootName` is the lower-case local name of the root element, or null when the text is not XML. */
export function createRootElementError(rootName) {
  return ROOT_ELEMENTS.has(rootName)
    ? createFormatError(ROOT_ELEMENTS.get(rootName))
    : new CodedError('gpxUnknownFormat', 'The file has no <gpx> root element.');
}
