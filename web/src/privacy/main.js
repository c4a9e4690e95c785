// Each `data-setting` element holds a general text, until the operator's value replaces it.
import {systemEndpoints} from '@ridgepace/shared';
import {callEndpoint} from '../accountPage.js';
import {createTranslator} from '../i18n/createTranslator.js';
import catalogue from '../i18n/en/privacy.json' with {type: 'json'};

const t = createTranslator(catalogue.settings);

function showSetting(name, content) {
  for (const element of document.querySelectorAll(`[data-setting=${name}]`)) {
    element.replaceChildren(content.cloneNode(true));
  }
}

async function showOperator() {
  const {name, email, backupRetentionDays} = await callEndpoint(systemEndpoints.getOperator);
  showSetting('name', new Text(name ?? t('unnamedOperator', {host: location.hostname})));
  if (email) {
    const link = document.createElement('a');
    showSetting('contact', Object.assign(link, {href: `mailto:${email}`, textContent: email}));
  }
  if (backupRetentionDays) {
    showSetting('backupRetention', new Text(t('backupRetention', {count: backupRetentionDays})));
  }
}

showOperator().catch(() => (document.getElementById('unreachable').hidden = false));
