// Requests a deletion link, and is that link's landing page. Only the confirm button redeems the token.
import {authEndpoints} from '@ridgepace/shared';
import {bindForm, callEndpoint, showView} from '../accountPage.js';
import catalogue from '../i18n/en/deleteAccount.json' with {type: 'json'};

const token = new URLSearchParams(location.hash.slice(1)).get('token');

function showOutcome(viewName) {
  showView(viewName);
  window.scrollTo(0, 0);
}

/** The address comes from the server, because anyone can edit a link's text. */
async function showConfirmation() {
  try {
    const {email} = await callEndpoint(authEndpoints.getDeletionLinkRecipient, {token});
    document.getElementById('account-email').textContent = email;
    showView('confirm');
  } catch (error) {
    showView(error?.code === 'emailLinkExpired' ? 'expired' : 'unreachable');
  }
}

bindForm('request', catalogue.errors, async ({email}) => {
  await callEndpoint(authEndpoints.sendDeletionLink, {email: email.value});
  document.getElementById('recipient').textContent = email.value;
  showOutcome('sent');
});

bindForm('deletion', {}, async () => {
  try {
    const {isDeleted} = await callEndpoint(authEndpoints.redeemDeletionLink, {token});
    showOutcome(isDeleted ? 'deleted' : 'no-account');
  } catch (error) {
    if (error?.code !== 'emailLinkExpired') throw error;
    showOutcome('expired');
  }
});

// The link differs from this page's own URL only in the fragment.
window.addEventListener('hashchange', () => location.reload());
if (token) showConfirmation();
else showView('request');
