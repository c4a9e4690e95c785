import {i18n} from './index.js';

/** The catalogue's message for `error.code`, with `error.details` as its values. */
export function describeError(error) {
  const key = `errors.${error?.code}`;
  return i18n.exists(key) ? i18n.t(key, {replace: error.details}) : i18n.t('errors.unknown');
}
