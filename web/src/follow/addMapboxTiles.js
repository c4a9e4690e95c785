import leaflet from 'leaflet';

const TILE_URL =
  'https://api.mapbox.com/styles/v1/mapbox/dark-v11/tiles/{z}/{x}/{y}{r}?access_token={accessToken}';
const ATTRIBUTION_URLS = {
  '© Mapbox': 'https://www.mapbox.com/about/maps/',
  '© OpenStreetMap': 'https://www.openstreetmap.org/copyright',
  'Improve this map': 'https://apps.mapbox.com/feedback/',
};
// The operator supplies this file; see docs/deployment.md.
const LOGO_PATH = '/mapbox-logo.svg';

const createLink = (href, properties) =>
  Object.assign(document.createElement('a'), {href, target: '_blank', ...properties});

function addLogo(map) {
  const image = Object.assign(new Image(), {src: LOGO_PATH, alt: 'Mapbox'});
  const link = createLink('https://www.mapbox.com/', {className: 'map-logo'});
  link.append(image);
  const LogoControl = leaflet.Control.extend({onAdd: () => link});
  const control = new LogoControl({position: 'bottomleft'}).addTo(map);
  image.addEventListener('error', () => control.remove());
}

/** Adds the tile layer with the attribution that Mapbox requires. */
export function addMapboxTiles(map, accessToken) {
  const attribution = Object.entries(ATTRIBUTION_URLS)
    .map(([textContent, href]) => createLink(href, {textContent}).outerHTML)
    .join(' ');
  leaflet.control.attribution({prefix: false, position: 'topright'}).addTo(map);
  // Mapbox checks the origin of a URL-restricted token.
  const referrerPolicy = 'strict-origin';
  leaflet
    .tileLayer(TILE_URL, {accessToken, attribution, referrerPolicy, tileSize: 512, zoomOffset: -1})
    .addTo(map);
  addLogo(map);
}
