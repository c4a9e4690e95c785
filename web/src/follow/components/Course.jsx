import {useLayoutEffect, useRef, useState} from 'preact/hooks';
import {createMap} from '../createMap.js';
import {drawProfile} from '../drawProfile.js';
import {t} from '../translate.js';
import {Card, IconButton} from './parts.jsx';

const CONTROL_ICON_PATHS = {
  zoomIn: 'M5 12h14M12 5v14',
  zoomOut: 'M5 12h14',
  showCourse: 'M4 9V4h5M15 4h5v5M20 15v5h-5M9 20H4v-5',
  showRunner: 'm3 11 17-7-7 17-2-8z',
};

/** It keeps its first course, so a caller whose course can change sets a `key`. */
export function CourseMap({state: {course, mapboxToken, track, position}, description}) {
  const containerRef = useRef(null);
  const [mapOptions] = useState({course, mapboxToken});
  const [map, setMap] = useState(null);
  const {stops, formatters} = description;

  useLayoutEffect(() => map?.drawTrack(track), [map, track]);
  useLayoutEffect(() => map?.setStations(stops), [map, stops]);
  useLayoutEffect(() => map?.setUnits(formatters.units), [map, formatters.units]);
  useLayoutEffect(() => {
    const newMap = createMap(containerRef.current, mapOptions);
    setMap(newMap);
    return newMap.removeMap;
  }, [mapOptions]);

  return (
    <div class={course || position ? 'map-frame' : 'map-frame is-empty'}>
      <div id="map" ref={containerRef} role="group" aria-label={t('map.label')} />
      <div class="map-controls">
        {Object.entries(CONTROL_ICON_PATHS)
          .filter(([name]) => position || name !== 'showRunner')
          .map(([name, path]) => (
            <IconButton
              key={name}
              label={t(`map.controls.${name}`)}
              path={path}
              onClick={map?.[name]}
            />
          ))}
      </div>
    </div>
  );
}

export function ProfileCard({state: {race, course}, description}) {
  const svgRef = useRef(null);
  const {stops: stations, outlook, formatters, elevationSummary} = description;
  useLayoutEffect(() => {
    const svg = svgRef.current;
    const content = {race, course, stations, progressM: outlook.progressM, units: formatters.units};
    const observer = new ResizeObserver(() => drawProfile(svg, content));
    observer.observe(svg.parentElement);
    return () => observer.disconnect();
  });
  return (
    <Card title={t('profile.title')} note={elevationSummary}>
      <svg ref={svgRef} class="profile" role="img" aria-label={t('profile.label')} />
    </Card>
  );
}
