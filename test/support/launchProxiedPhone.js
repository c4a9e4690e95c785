import {onTestFinished} from 'vitest';
import {getApplication} from '../../app/src/data/application.js';
import {launchPhone} from './launchPhone.js';
import {startFaultProxy} from './startFaultProxy.js';

/** Launches a phone behind its own fault proxy, and stops both when the current test ends. */
export async function launchProxiedPhone({server, user, ...options}) {
  user ??= await server.createUser();
  const proxy = await startFaultProxy(server.url);
  const phone = await launchPhone({server, user, apiUrl: proxy.url, ...options});
  onTestFinished(async () => {
    await phone.stopApp();
    proxy.close();
  });
  return Object.assign(phone, {user, proxy, getApplication: () => getApplication(phone.services)});
}
