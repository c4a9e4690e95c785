// The landing page of an email link. Loading it does not send the token anywhere.
import {authEndpoints} from '@ridgepace/shared';
import {bindForm, callEndpoint, showView} from '../accountPage.js';
import catalogue from '../i18n/en/signIn.json' with {type: 'json'};

const LINK_PATTERN = /^#(purpose=(sign-in|confirm-email)&token=([\w-]{43}))/;

const [, linkQuery, purpose, token] = location.hash.match(LINK_PATTERN) ?? [];

async function showAppLink() {
  const {appLinkPrefix} = await callEndpoint(authEndpoints.getAppLinkPrefix);
  document.getElementById('app-link').href = `${appLinkPrefix}sign-in?${linkQuery}`;
  showView(purpose);
}

bindForm('confirmation', catalogue.errors, async ({password}) => {
  await callEndpoint(authEndpoints.confirmEmailWithPassword, {token, password: password.value});
  showView('confirmed');
});
// A second link opened in the same tab changes only the fragment.
window.addEventListener('hashchange', () => location.reload());
if (linkQuery) showAppLink().catch(() => showView('unreachable'));
else showView('incomplete');
