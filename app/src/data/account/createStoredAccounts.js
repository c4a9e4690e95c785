import {createStore} from 'zustand/vanilla';
import {authEndpoints} from '@ridgepace/shared';
import {createSerialQueue} from '../../lib/createSerialQueue.js';
import {copyRecords} from '../storage/copyRecords.js';
import {createAccountRegistry} from '../storage/createAccountRegistry.js';
import {openUserDatabase} from '../storage/openUserDatabase.js';

/**
 * Manages the records of accounts that are not signed in. `store.transferSource` is null, or the
 * `{id, email, isClaimed, isDeleted, isTransferable}` of one that cannot sign in again.
 * `enqueueTask` is the queue that starts and stops the runtime.
 */
export function createStoredAccounts({services, session, enqueueTask, runWithStoppedRuntime}) {
  const {callEndpoint} = session.api;
  const registry = createAccountRegistry(services);
  const store = createStore(() => ({transferSource: null}));
  const enqueueCheck = createSerialQueue();
  const openDatabase = userId => openUserDatabase({...services, userId});

  /** The registry entry goes last, so that an interrupted erasure is repeated. */
  async function eraseAccount(userId, database) {
    await (database ?? (await openDatabase(userId))).destroyDatabase();
    await services.shareSheet.deleteSharedFiles();
    // A failing tile store must not block the launch, which repeats an unfinished erasure.
    await services.mapStore
      ?.deletePacks(userId)
      .catch(services.logger.createErrorHandler('accounts:deleteMaps'));
    await services.logger.clearLog();
    await registry.removeAccount(userId);
  }

  async function checkAccounts() {
    const {user, status: sessionStatus} = session.store.getState();
    // The signed-in account may be recording, and is not known before the session has loaded.
    if (sessionStatus === 'loading') return;
    let transferSource = null;
    for (const account of await registry.listAccountsExcept(user?.id)) {
      const {id, email, isEmailConfirmed} = account;
      const status = await callEndpoint(authEndpoints.getAccountStatus, {body: {userId: id}});
      const {isClaimed, isDeleted} = status;
      // These records belong to the account's creator, whatever its claimant has done since.
      if (isClaimed && !isEmailConfirmed) {
        transferSource = {
          id,
          email,
          isClaimed,
          isDeleted,
          isTransferable: status.hasCreatorPassword,
        };
      } else if (isDeleted) {
        await enqueueTask(() => eraseAccount(id));
        await session.reportErasure({id, email, isDeleted});
      } else if (!status.isActive && user?.isEmailConfirmed && user.email === email) {
        // A database restore has lost the account, and its owner has created it again.
        transferSource = {id, email, isClaimed: false, isDeleted, isTransferable: true};
      }
    }
    if (user?.id === session.store.getState().user?.id) store.setState({transferSource});
  }

  session.store.subscribe(({user}, previous) => {
    if (user?.id !== previous.user?.id) store.setState({transferSource: null});
  });

  return {
    store,
    eraseAccount,
    /** Never rejects, because a full disk must not prevent the launch. */
    registerAccount: user =>
      registry.saveAccount(user).catch(services.logger.createErrorHandler('accounts:register')),
    /** Erases the accounts that the server reports as deleted. Never rejects; the next call retries. */
    checkAccounts: () =>
      enqueueCheck(checkAccounts).catch(services.logger.createErrorHandler('accounts:check')),

    /** Erases the records of `source`. It needs no password, because removing the app has the same effect. */
    eraseRecords: source =>
      enqueueCheck(async () => {
        // Its owner may have signed in by link while the confirmation dialog was open.
        if (store.getState().transferSource?.id !== source.id) return;
        await enqueueTask(() => eraseAccount(source.id));
        await session.reportErasure(source);
        store.setState({transferSource: null});
      }),

    /** Moves the records of `transferSource` to the signed-in account. A claimed one needs its old `password`. */
    async transferRecords(password) {
      const {id: userId, isClaimed} = store.getState().transferSource;
      const targetUserId = session.store.getState().user.id;
      if (isClaimed) await callEndpoint(authEndpoints.verifyCreator, {body: {userId, password}});
      await enqueueCheck(() =>
        runWithStoppedRuntime(targetUserId, async target => {
          const source = await openDatabase(userId);
          await copyRecords({source, target});
          await eraseAccount(userId, source);
          store.setState({transferSource: null});
        }),
      );
    },
  };
}
