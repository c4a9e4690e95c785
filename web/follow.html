<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex" />
    <meta name="description" content="Follow a runner live and see when to expect them." />
    <meta property="og:title" content="Live race on Ridgepace" />
    <title>Live race · Ridgepace</title>
    <link rel="icon" href="./src/icon.svg" />
    <link rel="stylesheet" href="./src/theme.css" />
    <link rel="stylesheet" href="./src/follow/styles/index.css" />
    <script type="module" src="./src/follow/main.js"></script>
  </head>
  <body>
    <header class="top-bar">
      <p class="brand"><img src="./src/icon.svg" alt="" width="32" height="32" />Ridgepace</p>
      <fieldset id="units" class="segments" aria-label="Units" hidden>
        <label><input type="radio" name="units" value="km" /><span>km</span></label>
        <label><input type="radio" name="units" value="mi" /><span>miles</span></label>
      </fieldset>
    </header>
    <main>
      <section id="message" class="hero message">
        <img src="./src/follow/ridge.svg" alt="" width="400" height="180" />
        <div role="status">
          <h1 id="message-title">Connecting…</h1>
          <p id="message-text">Looking for the runner.</p>
          <noscript><p>Turn on JavaScript to follow the race.</p></noscript>
        </div>
      </section>
      <div id="race" class="race" hidden>
        <section class="hero overview" aria-labelledby="race-name">
          <div class="map-frame">
            <div
              id="map"
              role="group"
              aria-label="Map of the course and the runner's position"
            ></div>
            <div class="map-controls">
              <button id="zoom-in" type="button" aria-label="Zoom in" title="Zoom in">
                <svg viewBox="0 0 24 24" aria-hidden="true"><path d="M5 12h14M12 5v14" /></svg>
              </button>
              <button id="zoom-out" type="button" aria-label="Zoom out" title="Zoom out">
                <svg viewBox="0 0 24 24" aria-hidden="true"><path d="M5 12h14" /></svg>
              </button>
              <button
                id="show-course"
                type="button"
                aria-label="Show the whole course"
                title="Show the whole course"
              >
                <svg viewBox="0 0 24 24" aria-hidden="true">
                  <path d="M4 9V4h5M15 4h5v5M20 15v5h-5M9 20H4v-5" />
                </svg>
              </button>
              <button
                id="show-runner"
                type="button"
                aria-label="Centre on the runner"
                title="Centre on the runner"
              >
                <svg viewBox="0 0 24 24" aria-hidden="true"><path d="m3 11 17-7-7 17-2-8z" /></svg>
              </button>
            </div>
          </div>
          <div class="summary">
            <div>
              <p id="status" class="label status" data-text="status"></p>
              <h1 id="race-name" data-text="name"></h1>
            </div>
            <div id="notice" class="notice" role="status">
              <strong data-text="noticeTitle"></strong>
              <p data-text="noticeText"></p>
            </div>
            <dl class="metrics">
              <div class="lead-metric">
                <dt class="caption" data-text="distanceLabel"></dt>
                <dd><b data-text="distanceDone"></b> <span data-text="distanceTotal"></span></dd>
              </div>
              <div>
                <dt class="caption" data-text="elapsedLabel"></dt>
                <dd><b data-text="elapsed"></b></dd>
              </div>
              <div>
                <dt class="caption">Projected finish</dt>
                <dd><b class="accent" data-text="projectedFinish"></b></dd>
              </div>
            </dl>
            <progress id="progress" aria-label="Share of the distance done" value="0"></progress>
          </div>
        </section>
        <div class="details">
          <section id="next-stop" class="card next-stop" aria-labelledby="next-stop-label">
            <div>
              <h2 id="next-stop-label" class="label">Next</h2>
              <b data-text="nextName"></b>
              <p data-text="nextDistance"></p>
            </div>
            <div>
              <p class="label">Expected</p>
              <b data-text="nextTime"></b>
              <p data-text="nextWait"></p>
            </div>
          </section>
          <section id="profile-card" class="card" aria-labelledby="profile-title">
            <div class="card-header">
              <h2 id="profile-title">Elevation</h2>
              <p class="caption" data-text="elevationSummary"></p>
            </div>
            <svg
              id="profile"
              class="profile"
              role="img"
              aria-label="Elevation profile with the runner's position"
            ></svg>
          </section>
          <section class="card" aria-labelledby="stops-title">
            <div class="card-header">
              <h2 id="stops-title">Checkpoints</h2>
              <p class="caption" data-text="timeZoneNote"></p>
            </div>
            <ol id="stops" class="stops"></ol>
            <fieldset id="time-zone" class="segments" aria-label="Time zone">
              <label
                ><input type="radio" name="timeZone" value="race" /><span>At the race</span></label
              >
              <label
                ><input type="radio" name="timeZone" value="local" /><span>My time</span></label
              >
            </fieldset>
          </section>
          <div class="caption footnote">
            <p id="coordinates">Last coordinates: <strong data-text="coordinates"></strong></p>
            <p data-text="footnote"></p>
          </div>
        </div>
      </div>
    </main>
    <template id="stop-template">
      <li>
        <span class="stop-marker" aria-hidden="true" data-text="number"></span>
        <div>
          <strong data-text="name"></strong>
          <p class="caption" data-text="distance"></p>
        </div>
        <div>
          <strong data-text="time"></strong>
          <p class="caption" data-text="timeLabel"></p>
        </div>
      </li>
    </template>
  </body>
</html>
