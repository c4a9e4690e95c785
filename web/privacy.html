<!doctype html>
<html lang="{{language}}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{{documentTitle}}</title>
    <link rel="icon" href="./src/icon.svg" />
    <link rel="stylesheet" href="./src/privacy/privacy.css" />
    <script type="module" src="./src/privacy/main.js"></script>
  </head>
  <body>
    <main>
      <div class="hero">
        <p class="brand"><img src="./src/icon.svg" alt="" width="36" height="36" />Ridgepace</p>
        <img class="artwork" src="./src/follow/ridge.svg" alt="" />
        <div class="stack">
          <h1>{{introduction.title}}</h1>
          <p>{{introduction.text}}</p>
        </div>
      </div>

      <section class="card stack">
        <h2>{{whoRunsIt.title}}</h2>
        <p>{{whoRunsIt.text}}</p>
        <p id="unreachable" class="error" role="alert" hidden>{{whoRunsIt.unreachable}}</p>
        <noscript><p>{{whoRunsIt.noScript}}</p></noscript>
      </section>

      <section class="card stack">
        <h2>{{onYourPhone.title}}</h2>
        <p>{{onYourPhone.text}}</p>
        <h3>{{onYourPhone.location.title}}</h3>
        <p>{{onYourPhone.location.text}}</p>
        <h3>{{onYourPhone.healthStores.title}}</h3>
        <p>{{onYourPhone.healthStores.text}}</p>
        <h3>{{onYourPhone.files.title}}</h3>
        <p>{{onYourPhone.files.text}}</p>
        <h3>{{onYourPhone.strava.title}}</h3>
        <p>{{onYourPhone.strava.text}}</p>
        <h3>{{onYourPhone.diagnosticLog.title}}</h3>
        <p>{{onYourPhone.diagnosticLog.text}}</p>
      </section>

      <section class="card stack">
        <h2>{{onTheServer.title}}</h2>
        <h3>{{onTheServer.yourAccount.title}}</h3>
        <p>{{onTheServer.yourAccount.text}}</p>
        <h3>{{onTheServer.yourBackup.title}}</h3>
        <p>{{onTheServer.yourBackup.text}}</p>
        <p>{{onTheServer.yourBackup.details}}</p>
        <h3>{{onTheServer.sharedRace.title}}</h3>
        <p>{{onTheServer.sharedRace.text}}</p>
        <h3>{{onTheServer.crewAndFamilyLinks.title}}</h3>
        <p>{{onTheServer.crewAndFamilyLinks.text}}</p>
        <h3>{{onTheServer.rankingTimes.title}}</h3>
        <p>{{onTheServer.rankingTimes.text}}</p>
        <h3>{{onTheServer.yourStravaConnection.title}}</h3>
        <p>{{onTheServer.yourStravaConnection.text}}</p>
        <h3>{{onTheServer.emailLinksAndAttempts.title}}</h3>
        <p>{{onTheServer.emailLinksAndAttempts.text}}</p>
        <h3>{{onTheServer.notStored.title}}</h3>
        <p>{{onTheServer.notStored.text}}</p>
      </section>

      <section class="card stack">
        <h2>{{whoReceivesIt.title}}</h2>
        <h3>{{whoReceivesIt.theOperator.title}}</h3>
        <p>{{whoReceivesIt.theOperator.text}}</p>
        <h3>{{whoReceivesIt.followers.title}}</h3>
        <p>{{whoReceivesIt.followers.text}}</p>
        <p>{{whoReceivesIt.followers.details}}</p>
        <h3>{{whoReceivesIt.otherRunners.title}}</h3>
        <p>{{whoReceivesIt.otherRunners.text}}</p>
        <h3>{{whoReceivesIt.mapbox.title}}</h3>
        <p>{{whoReceivesIt.mapbox.text}}</p>
        <h3>{{whoReceivesIt.strava.title}}</h3>
        <p>{{whoReceivesIt.strava.text}}</p>
      </section>

      <section id="deletion" class="card stack">
        <h2>{{exportAndDeletion.title}}</h2>
        <p>{{exportAndDeletion.text}}</p>
        <p>{{exportAndDeletion.details}}</p>
        <h3>{{exportAndDeletion.whatStays.title}}</h3>
        <p>{{exportAndDeletion.whatStays.text}}</p>
        <h3>{{exportAndDeletion.unconfirmedAddresses.title}}</h3>
        <p>{{exportAndDeletion.unconfirmedAddresses.text}}</p>
        <a class="button" href="/delete-account">{{exportAndDeletion.action}}</a>
      </section>
    </main>
  </body>
</html>
