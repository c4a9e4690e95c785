import {i18n} from '../../app/src/i18n/index.js';

export function reportMissingTranslations(handleError) {
  i18n.options.saveMissing = true;
  i18n.on('missingKey', (languages, namespace, key) =>
    handleError(new Error(`The catalogue has no key "${key}".`)),
  );
}
