import {createTranslator} from '../i18n/createTranslator.js';
import catalogue from '../i18n/en/follow.json' with {type: 'json'};

export const t = createTranslator(catalogue);
