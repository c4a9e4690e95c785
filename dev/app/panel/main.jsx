import {createRoot} from 'react-dom/client';
import {AccountPanel} from './AccountPanel.jsx';
import {FaultsPanel} from './FaultsPanel.jsx';
import {LocationPanel} from './LocationPanel.jsx';
import {NotificationsPanel} from './NotificationsPanel.jsx';
import {PhonePanel} from './PhonePanel.jsx';
import {RaceLinksPanel} from './RaceLinksPanel.jsx';
import {ShareSheetPanel} from './ShareSheetPanel.jsx';
import {SourcesPanel} from './SourcesPanel.jsx';

createRoot(document.getElementById('panel')).render(
  <>
    <PhonePanel />
    <AccountPanel />
    <ShareSheetPanel />
    <RaceLinksPanel />
    <LocationPanel />
    <FaultsPanel />
    <SourcesPanel />
    <NotificationsPanel />
  </>,
);
