<!doctype html>
<html lang="{{language}}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex" />
    <title>{{documentTitle}}</title>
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
          <h1>{{signIn.title}}</h1>
          <p>{{signIn.text}}</p>
        </div>
        <div class="stack" data-views="confirm-email" hidden>
          <h1>{{confirmEmail.title}}</h1>
          <p>{{confirmEmail.text}}</p>
        </div>
        <div class="stack" data-views="confirmed" role="status" hidden>
          <h1>{{confirmed.title}}</h1>
          <p>{{confirmed.text}}</p>
        </div>
        <div class="stack" data-views="incomplete" hidden>
          <h1>{{incomplete.title}}</h1>
          <p>{{incomplete.text}}</p>
        </div>
        <div class="stack" data-views="unreachable" role="alert" hidden>
          <h1>{{unreachable.title}}</h1>
          <p>{{unreachable.text}}</p>
        </div>
        <a id="app-link" class="button primary" data-views="sign-in confirm-email" hidden
          >{{openApp}}</a
        >
        <noscript><p>{{noScript}}</p></noscript>
      </div>

      <form id="confirmation" class="card stack" method="post" data-views="confirm-email" hidden>
        <h2>{{otherDevice.title}}</h2>
        <p>{{otherDevice.text}}</p>
        <label
          >{{otherDevice.password}}<input
            name="password"
            type="password"
            autocomplete="current-password"
            aria-describedby="error"
            required
          />
        </label>
        <p id="error" class="error" role="alert" hidden></p>
        <button class="button">{{otherDevice.action}}</button>
      </form>
    </main>
  </body>
</html>
