import {useActionState} from 'react';
import {callControl} from './controls.js';

const LINK_LABELS = {crewUrl: 'Open the crew page', familyUrl: 'Open the family page'};

export function RaceLinksPanel() {
  const [links, createLinks, isPending] = useActionState(() => callControl('createDemoLinks'), {});
  return (
    <section>
      <h2>Crew page</h2>
      <p>Your own links are in the app: Balcony Trail, Race plan, Crew and family.</p>
      <form className="row" action={createLinks}>
        <button disabled={isPending}>Create links to a race under way</button>
      </form>
      {Object.entries(links).map(([name, url]) => (
        <p key={name}>
          <a href={url} target="_blank" rel="noreferrer">
            {LINK_LABELS[name]}
          </a>
        </p>
      ))}
    </section>
  );
}
