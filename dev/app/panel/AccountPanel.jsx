import {BILLING_OUTCOMES} from '../../fakes/billing.js';
import {callControl, getPhone, usePolledValue} from './controls.js';

const MAX_MESSAGE_COUNT = 5;

const getBilling = () => getPhone().services.billing;
const readOutcome = () => getBilling().getOutcome();
const readLatestMessages = async () =>
  (await callControl('listMailMessages')).slice(-MAX_MESSAGE_COUNT).reverse();

export function AccountPanel() {
  const messages = usePolledValue(readLatestMessages) ?? [];
  const outcome = usePolledValue(readOutcome);
  return (
    <>
      <section>
        <h2>Inbox</h2>
        {messages.length === 0 && <p>Mail to any address appears here.</p>}
        {messages.map(({to, subject, url}, index) => (
          <p key={index}>
            <a href={url} target="_blank" rel="noreferrer">
              {subject}
            </a>{' '}
            to {to}
          </p>
        ))}
      </section>
      <section>
        <h2>Billing</h2>
        <div className="row">
          <label>
            Purchases end in{' '}
            <select
              key={outcome}
              defaultValue={outcome}
              onChange={event => getBilling().setOutcome(event.target.value)}
            >
              {BILLING_OUTCOMES.map(name => (
                <option key={name}>{name}</option>
              ))}
            </select>
          </label>
          <button onClick={() => getBilling().clearEntitlements()}>Clear entitlements</button>
        </div>
      </section>
    </>
  );
}
