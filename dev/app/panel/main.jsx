import {createRoot} from 'react-dom/client';
import {AccountPanel} from './AccountPanel.jsx';
import {FaultsPanel} from './FaultsPanel.jsx';
import {LocationPanel} from './LocationPanel.jsx';
import {NotificationsPanel} from './NotificationsPanel.jsx';
import {PhonePanel} from './PhonePanel.jsx';
import {ShareSheetPanel} from './ShareSheetPanel.jsx';
import {SourcesPanel} from './SourcesPanel.jsx';
import {TourPanel} from './TourPanel.jsx';

createRoot(document.getElementById('panel')).render(
  <>
    <TourPanel />
    <ShareSheetPanel />
    <LocationPanel />
    <PhonePanel />
    <AccountPanel />
    <FaultsPanel />
    <SourcesPanel />
    <NotificationsPanel />
  </>,
);
