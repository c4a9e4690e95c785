<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex" />
    <title>Ridgepace</title>
    <link rel="icon" href="./src/icon.svg" />
    <link rel="stylesheet" href="./src/accountPage.css" />
    <script type="module" src="./src/signIn/main.js"></script>
  </head>
  <body>
    <main>
      <div class="hero">
        <p class="brand"><img src="./src/icon.svg" alt="" width="36" height="36" />Ridgepace</p>
        <img class="artwork" src="./src/follow/ridge.svg" alt="" />
        <div class="stack" data-views="sign-in">
          <h1>Finish signing in</h1>
          <p>Continue on the phone that has Ridgepace. This link works once, for 15 minutes.</p>
        </div>
        <div class="stack" data-views="confirm-email" hidden>
          <h1>Confirm your email</h1>
          <p>On the phone that has Ridgepace, open the app and you are done.</p>
        </div>
        <div class="stack" data-views="confirmed" role="status" hidden>
          <h1>Email confirmed</h1>
          <p>Backup starts the next time you open Ridgepace. You can close this page.</p>
        </div>
        <div class="stack" data-views="incomplete" hidden>
          <h1>This link is incomplete</h1>
          <p>Open it again from the email, or ask for a new one in the app.</p>
        </div>
        <div class="stack" data-views="unreachable" role="alert" hidden>
          <h1>No connection</h1>
          <p>Check your signal and reload this page.</p>
        </div>
        <a id="app-link" class="button primary" data-views="sign-in confirm-email" hidden
          >Open Ridgepace</a
        >
        <noscript><p>Turn on JavaScript to use this link.</p></noscript>
      </div>

      <form id="confirmation" class="card stack" method="post" data-views="confirm-email" hidden>
        <h2>On another device?</h2>
        <p>Confirm here with the password you chose in the app.</p>
        <label>
          Password
          <input
            name="password"
            type="password"
            autocomplete="current-password"
            aria-describedby="error"
            required
          />
        </label>
        <p id="error" class="error" role="alert" hidden></p>
        <button class="button">Confirm email</button>
      </form>
    </main>
  </body>
</html>
