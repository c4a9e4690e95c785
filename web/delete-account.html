<!doctype html>
<html lang="{{language}}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{{documentTitle}}</title>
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
          <h1>{{request.title}}</h1>
          <p>{{request.text}}</p>
        </div>
        <div class="stack" data-views="sent" hidden>
          <h1>{{sent.title}}</h1>
          <p>{{sent.text}}</p>
        </div>
        <div class="stack" data-views="confirm" hidden>
          <h1>{{confirm.title}}</h1>
          <p>{{confirm.text}}</p>
        </div>
        <div class="stack" data-views="unreachable" hidden>
          <h1>{{unreachable.title}}</h1>
          <p>{{unreachable.text}}</p>
        </div>
        <div class="stack" data-views="deleted" hidden>
          <h1>{{deleted.title}}</h1>
          <p>{{deleted.text}}</p>
        </div>
        <div class="stack" data-views="no-account" hidden>
          <h1>{{noAccount.title}}</h1>
          <p>{{noAccount.text}}</p>
        </div>
        <div class="stack" data-views="expired" hidden>
          <h1>{{expired.title}}</h1>
          <p>{{expired.text}}</p>
        </div>
        <noscript><p>{{noScript}}</p></noscript>
      </div>

      <form
        id="request"
        class="card stack"
        method="post"
        data-views="request sent no-account expired"
        novalidate
        hidden
      >
        <label
          >{{requestForm.email}}<input
            name="email"
            type="email"
            autocomplete="email"
            aria-describedby="request-error"
            required
          />
        </label>
        <p id="request-error" class="error" role="alert" hidden></p>
        <button class="button primary">{{requestForm.action}}</button>
      </form>

      <form id="deletion" class="card stack" method="post" data-views="confirm" hidden>
        <h2>{{deletionForm.title}}</h2>
        <p>{{deletionForm.text}}</p>
        <p class="error" role="alert" hidden></p>
        <button class="button danger">{{deletionForm.action}}</button>
      </form>

      <section class="card stack">
        <h2>{{erased.title}}</h2>
        <p>{{erased.server}}</p>
        <p>{{erased.phones}}</p>
        <p data-views="request sent confirm expired">{{erased.export}}</p>
      </section>

      <section class="card stack">
        <h2>{{kept.title}}</h2>
        <p>{{kept.text}}</p>
        <p>{{kept.policy}}</p>
      </section>
    </main>
  </body>
</html>
