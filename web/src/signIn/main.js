// The landing page of an email link. Loading it does not send the token anywhere.
import {authEndpoints} from '@ridgepace/shared';

const LINK_PATTERN = /^#(purpose=(sign-in|confirm-email)&token=[\w-]{43})/;
const ERROR_MESSAGES = {
  invalidCredentials: 'That is not the password of this account.',
  emailLinkExpired: 'This link has expired or was already used. Ask for a new one in the app.',
  tooManyRequests: 'Too many attempts. Try again in 15 minutes.',
  unknown: 'Something went wrong. Check your connection and try again.',
};

const form = document.getElementById('confirmation');
const errorElement = document.getElementById('error');
const [, linkQuery, purpose] = location.hash.match(LINK_PATTERN) ?? [];

function showView(name) {
  for (const element of document.querySelectorAll('[data-views]')) {
    element.hidden = !element.dataset.views.split(' ').includes(name);
  }
}

/** Rejects with the API's error object when the server refuses. */
async function callEndpoint({method, path}, body) {
  const headers = {'Content-Type': 'application/json'};
  const response = await fetch(path, {method, headers, body: JSON.stringify(body)});
  const result = await response.json();
  if (!response.ok) throw result.error;
  return result;
}

async function showAppLink() {
  const {appLinkPrefix} = await callEndpoint(authEndpoints.getAppLinkPrefix);
  document.getElementById('app-link').href = `${appLinkPrefix}sign-in?${linkQuery}`;
  showView(purpose);
}

async function confirmWithPassword(event) {
  event.preventDefault();
  form.elements.confirm.disabled = true;
  try {
    await callEndpoint(authEndpoints.confirmEmailWithPassword, {
      token: new URLSearchParams(linkQuery).get('token'),
      password: form.elements.password.value,
    });
    showView('confirmed');
  } catch (error) {
    errorElement.textContent = ERROR_MESSAGES[error?.code] ?? ERROR_MESSAGES.unknown;
    errorElement.hidden = false;
  }
  form.elements.confirm.disabled = false;
}

form.addEventListener('submit', confirmWithPassword);
// A second link opened in the same tab changes only the fragment.
window.addEventListener('hashchange', () => location.reload());
if (linkQuery) showAppLink().catch(() => showView('unreachable'));
else showView('incomplete');
