import {buildPages} from '../../../dev/backend/buildPages.js';

export default async function buildAllPages() {
  await Promise.all([buildPages('dev'), buildPages('web')]);
}
