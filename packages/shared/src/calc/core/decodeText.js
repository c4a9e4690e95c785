import {legacyHookDecode} from '@exodus/bytes/encoding.js';
import {getEncoding} from 'encoding-sniffer/sniffer';

/** The text of a file: UTF-8, unless a byte-order mark or a declaration names another encoding. */
export const decodeText = bytes =>
  legacyHookDecode(bytes, getEncoding(bytes, {defaultEncoding: 'utf-8'}));
