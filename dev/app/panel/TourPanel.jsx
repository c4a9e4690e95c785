import {useActionState} from 'react';
import {TEST_LOGIN} from '../../seed/testLogin.js';
import {callControl} from './controls.js';
import {TOUR_STEPS, runTourStep} from './tourSteps.js';

const LINK_LABELS = {crewUrl: 'Open the crew page', familyUrl: 'Open the family page'};

const submitStep = (previousState, formData) =>
  runTourStep(formData.get('step')).then(
    () => TOUR_STEPS[formData.get('step')],
    error => ({errorMessage: error.message}),
  );

function DemoLinks() {
  const [links, createLinks, isPending] = useActionState(() => callControl('createDemoLinks'), {});
  return (
    <form className="row" action={createLinks}>
      <button disabled={isPending}>Crew page in mid-race</button>
      {Object.entries(links).map(([name, url]) => (
        <a key={name} href={url} target="_blank" rel="noreferrer">
          {LINK_LABELS[name]}
        </a>
      ))}
    </form>
  );
}

export function TourPanel() {
  const [{hint, errorMessage}, openStep, isPending] = useActionState(submitStep, {});
  return (
    <section>
      <h2>Tour</h2>
      <p>
        Each button opens a feature with the test login, <code>{TEST_LOGIN.email}</code> /{' '}
        <code>{TEST_LOGIN.password}</code>
      </p>
      <form className="row" action={openStep}>
        {Object.keys(TOUR_STEPS).map(label => (
          <button key={label} name="step" value={label} disabled={isPending}>
            {label}
          </button>
        ))}
      </form>
      {hint && <p role="status">{hint}</p>}
      {errorMessage && <p role="alert">{errorMessage}</p>}
      <DemoLinks />
    </section>
  );
}
