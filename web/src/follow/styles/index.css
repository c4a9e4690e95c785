@import 'leaflet/dist/leaflet.css';
@import './layout.css';
@import './overview.css';
@import './map.css';
@import './details.css';
@import '../../controls.css';
@import './raceLink.css';
@import './sheet.css';
