import {pingDatabase} from '../repositories/system.js';

export async function checkHealth({pool}) {
  await pingDatabase(pool);
  return {status: 'ok'};
}
