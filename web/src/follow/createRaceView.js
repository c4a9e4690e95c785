import {createMap} from './createMap.js';
import {describeRace} from './describeRace.js';
import {drawProfile} from './drawProfile.js';

const getElement = id => document.getElementById(id);

/** Unchanged text is left alone, so that a screen reader does not announce it again. */
function fillTexts(elements, texts) {
  for (const element of elements) {
    const text = texts[element.dataset.text] ?? '';
    if (element.textContent !== text) element.textContent = text;
  }
}

function renderStops(stops) {
  const list = getElement('stops');
  if (list.children.length !== stops.length) {
    list.replaceChildren(...stops.map(() => getElement('stop-template').content.cloneNode(true)));
  }
  stops.forEach((stop, index) => {
    list.children[index].dataset.state = stop.state;
    fillTexts(list.children[index].querySelectorAll('[data-text]'), stop);
  });
}

/** Shows the race in place of the message. */
export function createRaceView(initialState) {
  const root = getElement('race');
  const textElements = root.querySelectorAll('[data-text]');
  getElement('message').hidden = true;
  getElement('units').hidden = false;
  getElement('profile-card').hidden = !initialState.course;
  root.hidden = false;

  const map = createMap(getElement('map'), initialState);
  getElement('zoom-in').addEventListener('click', map.zoomIn);
  getElement('zoom-out').addEventListener('click', map.zoomOut);
  getElement('show-course').addEventListener('click', map.showCourse);
  getElement('show-runner').addEventListener('click', map.showRunner);

  let drawn = {};
  const redrawProfile = () =>
    drawn.state.course && drawProfile(getElement('profile'), drawn.state, drawn.units);
  const resizeObserver = new ResizeObserver(redrawProfile);
  resizeObserver.observe(getElement('profile-card'));

  return {
    renderRace(state, preferences, nowMs) {
      const description = describeRace(state, preferences, nowMs);
      document.title = `${description.name} · Ridgepace`;
      root.dataset.signal = description.signal;
      root.classList.toggle('has-empty-map', !state.course && !state.position);
      fillTexts(textElements, description);
      renderStops(description.stops);
      getElement('progress').value = description.progressShare;
      getElement('next-stop').hidden = !description.nextName;
      getElement('coordinates').hidden = !description.coordinates;
      getElement('time-zone').hidden = !description.isInOtherTimeZone;
      for (const input of document.querySelectorAll('input')) {
        input.checked = preferences[input.name] === input.value;
      }

      const previous = drawn;
      drawn = {state, units: preferences.units};
      if (state !== previous.state) map.drawPositions(state);
      if (drawn.units !== previous.units) map.setUnits(drawn.units);
      if (state !== previous.state || drawn.units !== previous.units) redrawProfile();
    },
    /** Removes all of the runner's data from the document. */
    removeView() {
      resizeObserver.disconnect();
      map.removeMap();
      root.remove();
      getElement('units').remove();
    },
  };
}
