import {CodedError} from '../../CodedError.js';
import {decodeText} from '../core/index.js';

const TRACK_NAME_PATTERN = /\.(fit|gpx|tcx)(\.gz)?$/i;
const ENTRY_PATTERNS = Object.entries({
  list: /(^|\/)activities[^/]{0,40}\.csv$|summarizedActivities[^/]{0,20}\.json$/i,
  archive: /\.zip$/i,
  ignored: /\.(csv|json|txt|html?|pdf|jpe?g|png|gif|webp|heic|mp4|mov)(\.gz)?$/i,
});
// Apple translates the names of the export's directory and main file.
const APPLE_ENTRY_PATTERN = /(^|\/)(apple_health_export\/|export_cda\.xml$)/;
const POLAR_NAME_PATTERN = /(^|\/)training-session[-_][^/]{0,120}\.json$/;

export const isTrackFileName = name => TRACK_NAME_PATTERN.test(name);

/** 'list', 'archive', 'ignored' or, for an entry that has to be judged by its content, 'candidate'. */
export const classifyEntryName = name =>
  ENTRY_PATTERNS.find(([, pattern]) => pattern.test(name))?.[0] ?? 'candidate';

const createAppleError = () => new CodedError('exportFromApple', 'This is an Apple Health export.');
const createPolarError = () => new CodedError('exportFromPolar', 'This is a Polar account export.');

/** Throws, with advice, if an archive with `entryNames` is a known export that we do not read. */
export function assertSupportedExport(entryNames) {
  const hasEntry = pattern => entryNames.some(name => pattern.test(name));
  // Its routes have no sport, so rides and walks would be imported as runs and hikes.
  if (hasEntry(APPLE_ENTRY_PATTERN)) throw createAppleError();
  if (hasEntry(TRACK_NAME_PATTERN)) return;
  if (hasEntry(POLAR_NAME_PATTERN)) throw createPolarError();
  if (hasEntry(/^(xl\/workbook\.xml|content\.xml|Index\/Document\.iwa)$/)) {
    throw new CodedError('listIsWorkbook', 'The archive is a spreadsheet document.');
  }
}

/** `assertSupportedExport` for one file from such an export, by its name and first bytes. */
export function assertSupportedExportFile(fileName, headBytes) {
  if (POLAR_NAME_PATTERN.test(fileName)) throw createPolarError();
  if (/<(!DOCTYPE )?HealthData\b/.test(decodeText(headBytes))) throw createAppleError();
}
