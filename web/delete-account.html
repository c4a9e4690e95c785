<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Delete your Ridgepace account</title>
    <link rel="icon" href="./src/icon.svg" />
    <link rel="stylesheet" href="./src/accountPage.css" />
    <script type="module" src="./src/deleteAccount/main.js"></script>
  </head>
  <body>
    <main>
      <div class="hero" aria-live="polite">
        <p class="brand"><img src="./src/icon.svg" alt="" width="36" height="36" />Ridgepace</p>
        <img class="artwork" src="./src/follow/ridge.svg" alt="" />
        <div class="stack" data-views="request">
          <h1>Delete your account</h1>
          <p>You do not need the app. We email you a link, and you confirm the deletion there.</p>
        </div>
        <div class="stack" data-views="sent" hidden>
          <h1>Check your inbox</h1>
          <p>
            We sent a link to <strong id="recipient"></strong>. It works once, for 15 minutes.
            Nothing is deleted until you confirm.
          </p>
        </div>
        <div class="stack" data-views="confirm" hidden>
          <h1>Delete your account?</h1>
          <p>This deletes the account of <strong id="account-email"></strong>.</p>
        </div>
        <div class="stack" data-views="unreachable" hidden>
          <h1>The link could not be checked</h1>
          <p>Nothing was deleted. Check your connection and reload this page.</p>
        </div>
        <div class="stack" data-views="deleted" hidden>
          <h1>Your account was deleted</h1>
          <p>Its data is gone from our server. You can close this page.</p>
        </div>
        <div class="stack" data-views="no-account" hidden>
          <h1>No account has this address</h1>
          <p>Nothing was deleted. If you signed up with another address, enter it below.</p>
        </div>
        <div class="stack" data-views="expired" hidden>
          <h1>This link no longer works</h1>
          <p>It has expired or was already used. Ask for a new one below.</p>
        </div>
        <noscript><p>Turn on JavaScript to use this page.</p></noscript>
      </div>

      <form
        id="request"
        class="card stack"
        method="post"
        data-views="request sent no-account expired"
        novalidate
        hidden
      >
        <label>
          Email of your account
          <input
            name="email"
            type="email"
            autocomplete="email"
            aria-describedby="request-error"
            required
          />
        </label>
        <p id="request-error" class="error" role="alert" hidden></p>
        <button class="button primary">Email me a link</button>
      </form>

      <form id="deletion" class="card stack" method="post" data-views="confirm" hidden>
        <h2>This cannot be undone</h2>
        <p>
          Your races, activities, plans and notes will be erased. To keep them, close this page.
        </p>
        <p class="error" role="alert" hidden></p>
        <button class="button danger">Delete everything</button>
      </form>

      <section class="card stack">
        <h2>What is deleted</h2>
        <p>
          At once: your email address, password, profile, races, courses, results, activities,
          tracks, plans, mental log and shared positions. Strava is disconnected.
        </p>
        <p>
          Each phone erases its copy the next time Ridgepace is open with a connection. If you never
          confirmed your address on the phone where you signed up, open Ridgepace there and choose
          <strong>Erase it</strong>.
        </p>
        <p data-views="request sent confirm expired">
          To keep a copy, first choose <strong>Export all data</strong> in the app’s Settings.
        </p>
      </section>

      <section class="card stack">
        <h2>What stays</h2>
        <p>
          Anonymous ranking times, which are not linked to your account, and a marker without your
          address that tells your phones about the deletion. Server backups keep a copy until they
          are deleted.
        </p>
        <p>The <a href="/privacy#deletion">privacy policy</a> has the details and the periods.</p>
      </section>
    </main>
  </body>
</html>
