.map-frame {
  position: relative;
  flex: 1;
  min-height: clamp(260px, 85vw, 360px);
}

#map {
  position: absolute;
  inset: 0;
  z-index: 0;
  border-radius: var(--radius-xl) var(--radius-xl) 0 0;
  outline-offset: -2px;
  background: radial-gradient(
      color-mix(in srgb, var(--text) 10%, transparent) 1px,
      transparent 1.5px
    )
    center / 20px 20px;
  font: inherit;
}

.map-frame.is-empty {
  min-height: 180px;
  background: url('../ridge.svg') bottom / cover no-repeat;
}

.map-frame.is-empty > * {
  visibility: hidden;
}

.map-controls {
  position: absolute;
  right: 16px;
  bottom: 8px;
  display: flex;
  overflow: hidden;
  border: 1px solid color-mix(in srgb, var(--text) 16%, transparent);
  border-radius: var(--radius-pill);
  background: var(--surface-inverse);
}

.map-controls button {
  width: 44px;
  height: 44px;
  padding: 13px;
  border-radius: 50%;
  outline-offset: -2px;
}

@media (hover: hover) {
  .map-controls button:hover {
    color: var(--accent);
  }
}

.map-controls svg {
  display: block;
}

#map .leaflet-control-scale {
  margin: 0 0 20px 24px;
}

#map .leaflet-control-scale-line {
  padding: 0 0 4px;
  border-width: 0 0 2px;
  border-color: currentColor;
  background: none;
  color: var(--text-muted);
  font-size: 12px;
  text-shadow: none;
}

#map .leaflet-control-attribution {
  margin: 8px 24px 0;
  padding: 2px 8px;
  border-radius: var(--radius-md);
  background: var(--surface-inverse);
  font-size: 12px;
}

#map .leaflet-control-attribution a {
  color: var(--text);
}

#map .map-logo {
  margin: 0 0 12px 24px;
}

.map-logo img {
  display: block;
  height: 24px;
}

.course-line {
  stroke: var(--text);
  stroke-opacity: 0.75;
}

.track-line {
  stroke: var(--accent);
}

#map .map-stop {
  display: grid;
  place-items: center;
  border: 2px solid var(--text);
  border-radius: 50%;
  background: var(--surface-inverse);
  font-size: 12px;
  font-weight: 600;
  line-height: 1;
}

#map .map-stop-next {
  background: var(--text);
  color: var(--on-accent);
}

#map .map-stop-passed {
  border-color: var(--accent);
}

.map-finish span,
.stops li:last-child .stop-marker::after {
  content: '';
  width: 1em;
  height: 1em;
  background: currentColor;
  mask: url('../flag.svg') center / contain no-repeat;
}

.map-runner {
  border: 3px solid var(--surface-inverse);
  border-radius: 50%;
  background: var(--accent);
  box-shadow: 0 0 0 8px color-mix(in srgb, var(--accent) 28%, transparent);
}

[data-signal='lost'] .map-runner {
  background: var(--warning);
  box-shadow: 0 0 0 8px color-mix(in srgb, var(--warning) 28%, transparent);
}

@media (prefers-reduced-motion: no-preference) {
  [data-signal='live'] .map-runner::after {
    content: '';
    position: absolute;
    inset: 0;
    border-radius: 50%;
    background: var(--accent);
    animation: expand-ring 2.4s ease-out infinite;
  }
}

@keyframes expand-ring {
  from {
    opacity: 0.5;
  }

  to {
    opacity: 0;
    transform: scale(3.5);
  }
}
