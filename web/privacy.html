<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Ridgepace privacy policy</title>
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
          <h1>Privacy policy</h1>
          <p>
            Ridgepace uses your data to predict, plan, track and back up your races and training. It
            has no advertising, analytics or cookies.
          </p>
        </div>
      </div>

      <section class="card stack">
        <h2>Who runs it</h2>
        <p>
          This server is run by <strong data-setting="name">the owner of this site</strong>, called
          the operator below. Send questions and requests about your data to
          <span data-setting="contact">the contact on the app’s store page</span>.
        </p>
        <p id="unreachable" class="error" role="alert" hidden>
          The operator’s details could not be loaded. Check your connection and reload this page.
        </p>
        <noscript><p>Turn on JavaScript to see the operator’s details.</p></noscript>
      </section>

      <section class="card stack">
        <h2>On your phone</h2>
        <p>
          Everything you enter, record or import is stored on your phone, where predictions, plans
          and analyses are calculated. It stays until you delete it, your account or the app.
          Signing out hides it from other accounts. It is left out of iCloud and Google backups.
        </p>
        <h3>Location</h3>
        <p>
          The app uses your precise location only for a race or run that you record, also while the
          screen is locked.
        </p>
        <h3>Apple Health and Health Connect</h3>
        <p>
          If you connect one, the app reads your workouts with their distance, elevation gain,
          average heart rate and route, to show your history, predict race times and plan training.
          It writes nothing. The workouts are not sent to the server or anyone else, and
          disconnecting removes them from the app.
        </p>
        <h3>Files</h3>
        <p>
          Files and account exports that you choose are read on the phone. Only runs and hikes are
          kept, with their routes and heart rates. Photos, sleep data and everything else in an
          export are neither stored nor sent.
        </p>
        <h3>Strava</h3>
        <p>
          If you connect it, your activities and their average heart rates pass through the server,
          which does not store them. The phone refreshes them when the app is open and online, and
          removes them once it learns that the connection has ended.
        </p>
        <h3>Diagnostic log</h3>
        <p>
          The app keeps its last 100 errors, with their times and the app and system version, but no
          positions, email addresses, notes or tokens. The log leaves the phone only if you choose
          <strong>Share diagnostic log</strong> in Settings, and is erased with your account.
        </p>
      </section>

      <section class="card stack">
        <h2>On the server</h2>
        <h3>Your account</h3>
        <p>
          Your email address, a hash of your password, and when you signed up and confirmed the
          address. Kept until you delete the account. Each sign-in is kept until you sign out or
          leave it unused for a year.
        </p>
        <h3>Your backup</h3>
        <p>
          Once your address is confirmed: birth year, sex and settings; races, courses, race plans
          and results; activities that you recorded, typed or imported from a file, with their GPS
          tracks and heart rates; training plans and goals; and your mental log with its notes. Kept
          until you delete the item or the account. The times of your changes are kept with the
          account.
        </p>
        <p>
          Plans, predictions and results can hold figures and activity ids from Strava, Apple Health
          or Health Connect, such as your weekly distance and paces.
        </p>
        <h3>A shared race</h3>
        <p>
          While you share your position: the race, its course, your positions and expected times.
          Deleted when sharing ends, after 24 hours at most.
        </p>
        <h3>Ranking times</h3>
        <p>
          If you add a time: the race’s name, year and terrain class, and the finish time, with no
          link to your account. Kept until you delete that result on the phone that added it, with
          the ranking switched on. Your backup holds a copy of what you added, and the number of
          times you add is counted for a day.
        </p>
        <h3>Your Strava connection</h3>
        <p>
          Your athlete id and encrypted access tokens, until the connection ends. If Strava cannot
          be reached then, they are kept for up to 21 days to withdraw the access. Ids of changed
          activities are kept for 7 days.
        </p>
        <h3>Email links and attempts</h3>
        <p>
          The address that a link was sent to is kept until the link expires, after 24 hours at
          most. To limit misuse, sign-in attempts are counted for 15 minutes under a hash of the
          email or IP address.
        </p>
        <h3>Not stored</h3>
        <p>
          Searches for a place or a ranking, and course points sent with a place search or for a
          forecast or a time zone, are answered and discarded. Ridgepace’s request log holds no
          email address, IP address, account id or content.
        </p>
      </section>

      <section class="card stack">
        <h2>Who receives it</h2>
        <h3>The operator</h3>
        <p>
          The operator and its hosting provider hold everything on the server. Your backup is not
          end-to-end encrypted, so they could read it, and match a result to a ranking time. The
          operator’s email provider receives your address and the emails sent to you.
        </p>
        <h3>Followers</h3>
        <p>Anyone with your follow link sees that race and your positions, only while you share.</p>
        <h3>Other runners</h3>
        <p>They see the race names and times in the ranking, but not who added them.</p>
        <h3>Mapbox</h3>
        <p>
          Where a map has a Mapbox background, Mapbox receives the viewer’s IP address and the area
          shown, and counts the use of its maps. The app switches Mapbox’s telemetry off.
        </p>
        <h3>Strava</h3>
        <p>
          If you connect it, Strava receives the requests for your activities. Nothing is uploaded
          to it.
        </p>
      </section>

      <section id="deletion" class="card stack">
        <h2>Export and deletion</h2>
        <p>
          In the app’s Settings, <strong>Export all data</strong> gives you one file with your
          records, courses and tracks. You can correct your details, disconnect a source and turn
          the ranking off there too.
        </p>
        <p>
          <strong>Delete account</strong>, in Settings or below, erases your account, backup and
          shared races from the server at once, and disconnects Strava. Each phone erases its copy
          the next time Ridgepace is open with a connection.
        </p>
        <h3>What stays</h3>
        <p>
          Ranking times stay. So does a hash of the account’s random id, which tells your phones
          about the deletion. The operator’s database backups keep a copy of deleted data
          <span data-setting="backupRetention">until the operator deletes them</span>.
        </p>
        <h3>Unconfirmed addresses</h3>
        <p>
          An unconfirmed address may be mistyped. So when such an account is opened or deleted
          through an email link, the phone that created it keeps its copy. The old password’s hash
          is kept for a year, without the address, so that its creator can move that copy to another
          account. <strong>Erase it</strong>, on that phone, removes the copy.
        </p>
        <a class="button" href="/delete-account">Delete account</a>
      </section>
    </main>
  </body>
</html>
