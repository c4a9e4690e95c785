// Each `data-setting` element holds a general text, until the operator's value replaces it.
import {systemEndpoints} from '@ridgepace/shared';
import {callEndpoint} from '../accountPage.js';

function showSetting(name, content) {
  for (const element of document.querySelectorAll(`[data-setting=${name}]`)) {
    element.replaceChildren(content.cloneNode(true));
  }
}

async function showOperator() {
  const {name, email, backupRetentionDays} = await callEndpoint(systemEndpoints.getOperator);
  showSetting('name', new Text(name ?? `the owner of ${location.hostname}`));
  if (email) {
    const link = document.createElement('a');
    showSetting('contact', Object.assign(link, {href: `mailto:${email}`, textContent: email}));
  }
  if (backupRetentionDays) {
    const options = {style: 'unit', unit: 'day', unitDisplay: 'long'};
    const duration = backupRetentionDays.toLocaleString('en-GB', options);
    showSetting('backupRetention', new Text(`for up to ${duration}`));
  }
}

showOperator().catch(() => (document.getElementById('unreachable').hidden = false));
