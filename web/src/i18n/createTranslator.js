export const LANGUAGE = 'en';

const pluralRules = new Intl.PluralRules(LANGUAGE);

/**
 * Returns `t(key, values)` for a `catalogue` in the app's i18next format: nested keys, `{{name}}`
 * placeholders and plural suffixes by `values.count`. i18next itself would take a tenth of the page's size.
 */
export const createTranslator =
  catalogue =>
  (key, values = {}) => {
    const fullKey = 'count' in values ? `${key}_${pluralRules.select(values.count)}` : key;
    const text = fullKey.split('.').reduce((section, name) => section?.[name], catalogue);
    if (typeof text !== 'string') throw new Error(`The catalogue has no text for "${fullKey}".`);
    return text.replace(/{{(\w+)}}/g, (_, name) => values[name]);
  };
