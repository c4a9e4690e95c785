import {useEffect} from 'react';
import {requestConfirmation, showErrorToast, showToast} from '../components/index.js';
import {subscribeToAppLinks} from '../data/subscribeToAppLinks.js';
import {i18n} from '../i18n/index.js';
import {navigationRef} from './navigationRef.js';

async function offerNewPassword() {
  const isAccepted = await requestConfirmation({
    title: i18n.t('account.link.passwordRemovedTitle'),
    message: i18n.t('account.link.passwordRemovedMessage'),
    confirmLabel: i18n.t('account.password.set'),
    cancelLabel: i18n.t('account.link.later'),
  });
  if (isAccepted) navigationRef.navigate('Settings', {sheet: 'password'});
}

const OUTCOME_HANDLERS = {
  passwordRemoved: offerNewPassword,
  confirmed: () => showToast(i18n.t('account.link.confirmed')),
  signInRequired: () => showToast(i18n.t('account.link.signInRequired')),
  alreadySignedIn: ({email}) => showToast(i18n.t('account.link.alreadySignedIn', {email})),
};

/** Handles magic links and confirmation links, whether or not an account is signed in. */
export function useEmailLinks({services, session, account}) {
  useEffect(
    () =>
      subscribeToAppLinks(services.linking, 'sign-in', parameters =>
        account
          .openEmailLink(parameters)
          .then(outcome => OUTCOME_HANDLERS[outcome]?.(session.store.getState().user))
          .catch(showErrorToast),
      ),
    [services, session, account],
  );
}
