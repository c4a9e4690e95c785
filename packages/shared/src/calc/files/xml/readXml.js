import {Parser} from 'saxen';
import {CodedError} from '../../../CodedError.js';
import {FILE_LIMITS, createComplexityError} from '../fileLimits.js';
import {createDocument} from '../trackDocument.js';
import {createGpxReader} from './createGpxReader.js';
import {createKmlReader} from './createKmlReader.js';
import {createTcxReader} from './createTcxReader.js';
import {decodeXmlChunks, findChunkLine} from './decodeXmlChunks.js';
import {decodeXmlText} from './xmlValues.js';

// A factory takes `{isCourse, path, getLine}`, where `path[depth]` is the lower-case local name of each
// open element and the root has depth 1. It returns `{openElement, finishDocument}`.
// `openElement(name, depth, getAttributes)` may return a function, which then receives the element's text.
const READER_FACTORIES_BY_ROOT = new Map([
  ['gpx', createGpxReader],
  ['trainingcenterdatabase', createTcxReader],
  ['kml', createKmlReader],
]);

const {maxDepth} = FILE_LIMITS;
const MAX_CACHED_NAME_COUNT = 1000;
// Only names and descriptions contain entities, and only their start is kept.
const MAX_ESCAPED_TEXT_LENGTH = 4096;
// saxen scans an unfinished tag again on every write, so a tag may span only this many chunks.
const MAX_STALLED_CHUNK_COUNT = 4;
const TRUNCATION_MESSAGE_PATTERN = /^(unclosed|unexpected end)/;
const UNFINISHED_ROOT_PATTERN = /<(\w+:)?(gpx|TrainingCenterDatabase|kml)\s[^>]*$/;

const createRootError = name =>
  name === 'html'
    ? new CodedError('fileIsWebPage', 'The root element is <html>.')
    : new CodedError('fileUnknownFormat', 'The root element is not that of GPX, TCX or KML.');

// The handlers run several times per point without a JIT, so their state is in local variables.
export function* readXmlInSteps(bytes, {isCourse}) {
  const localNames = new Map();
  const path = [null];
  let reader = null;
  let headText = null;
  let chunkIndex = 0;
  let markupChunkIndex = 0;
  let getParserContext = null;
  let isRootClosed = false;
  let isStopped = false;
  let isPartial = false;
  let depth = 0;
  let onFieldText;
  let fieldText = '';

  const getLine = () => findChunkLine(bytes, chunkIndex) + getParserContext().line;

  function stopParser() {
    isStopped = true;
    parser.stop();
  }

  function handleOpenTag(qualifiedName, getAttributes, decodeEntities, isEmpty, getContext) {
    if (++depth > maxDepth) throw createComplexityError('maxDepth');
    getParserContext = getContext;
    let name = localNames.get(qualifiedName);
    if (name === undefined) {
      name = qualifiedName.slice(qualifiedName.indexOf(':') + 1).toLowerCase();
      if (localNames.size < MAX_CACHED_NAME_COUNT) localNames.set(qualifiedName, name);
      reader ??= READER_FACTORIES_BY_ROOT.get(name)?.({isCourse, path, getLine});
      if (!reader) throw createRootError(name);
    }
    if (isRootClosed) {
      // A root of the same name continues joined files. Download scripts sometimes append other markup.
      if (name !== path[1]) return stopParser();
      isRootClosed = false;
    }
    path[depth] = name;
    onFieldText = reader.openElement(name, depth, getAttributes) ?? onFieldText;
  }

  function handleCloseTag() {
    if (onFieldText !== undefined) {
      onFieldText(fieldText);
      onFieldText = undefined;
      fieldText = '';
    }
    markupChunkIndex = chunkIndex;
    if (--depth === 0) isRootClosed = true;
  }

  const parser = new Parser()
    .on('openTag', handleOpenTag)
    .on('closeTag', handleCloseTag)
    .on('text', text => {
      if (onFieldText === undefined) return;
      fieldText += text.includes('&')
        ? decodeXmlText(text.slice(0, MAX_ESCAPED_TEXT_LENGTH))
        : text;
    })
    .on('cdata', text => {
      if (onFieldText !== undefined) fieldText += text;
    })
    .on('comment', () => {
      if (onFieldText === undefined) markupChunkIndex = chunkIndex;
    })
    .on('error', ({message}, getContext) => {
      if (isRootClosed) return stopParser();
      // A file cut inside its opening tag never opens the root.
      if (!reader && !UNFINISHED_ROOT_PATTERN.test(headText)) throw createRootError(null);
      isPartial = TRUNCATION_MESSAGE_PATTERN.test(message);
      if (isPartial) return;
      getParserContext = getContext;
      const line = getLine();
      throw new CodedError('fileMalformed', `Invalid XML on line ${line}: ${message}.`, {line});
    });

  for (const {text, fraction} of decodeXmlChunks(bytes)) {
    if (headText === null) headText = text.slice(0, 4096);
    else chunkIndex++;
    parser.write(removeAttributeSpacing(text));
    const isStalled = chunkIndex - markupChunkIndex > MAX_STALLED_CHUNK_COUNT;
    if (isStopped || (isStalled && isRootClosed)) break;
    if (isStalled) throw createComplexityError('maxTokenMegabytes');
    yield fraction;
  }
  if (!isRootClosed) parser.end();
  if (!reader && !isPartial) throw createRootError(null);
  yield 1;
  return {...(reader?.finishDocument() ?? createDocument()), isPartial};
}

/** XML allows white space around an attribute's "=", but saxen drops such attributes. */
function removeAttributeSpacing(text) {
  const hasSpacing = ['= ', 'lat =', 'lon =', 'Sport ='].some(part => text.includes(part));
  return hasSpacing ? text.replace(/\b(lat|lon|Sport|StartTime) *= *(?=["'])/g, '$1=') : text;
}
