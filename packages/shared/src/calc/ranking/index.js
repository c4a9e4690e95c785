export {normalizeName} from './normalizeName.js';
