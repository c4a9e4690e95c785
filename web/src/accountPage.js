// Shared by the sign-in, deletion and privacy pages.
import formErrors from './i18n/en/formErrors.json' with {type: 'json'};

/** Shows the elements whose `data-views` attribute lists `name`, and hides the others that have one. */
export function showView(name) {
  for (const element of document.querySelectorAll('[data-views]')) {
    element.hidden = !element.dataset.views.split(' ').includes(name);
  }
}

/** Rejects with the API's error object when the server refuses. */
export async function callEndpoint({method, path}, body) {
  const headers = {'Content-Type': 'application/json'};
  const response = await fetch(path, {method, headers, body: JSON.stringify(body)});
  const result = await response.json();
  if (!response.ok) throw result.error;
  return result;
}

/** Runs `onSubmit(form.elements)` on submission. A rejection shows `errorMessages[error.code]`. */
export function bindForm(formId, errorMessages, onSubmit) {
  const form = document.getElementById(formId);
  const button = form.querySelector('button');
  const errorElement = form.querySelector('.error');
  const messages = {...formErrors, ...errorMessages};
  form.addEventListener('submit', async event => {
    event.preventDefault();
    button.disabled = true;
    errorElement.hidden = true;
    try {
      await onSubmit(form.elements);
    } catch (error) {
      errorElement.textContent = messages[error?.code] ?? messages.unknown;
      errorElement.hidden = false;
    }
    button.disabled = false;
  });
}
