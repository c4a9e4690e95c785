<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Opening Ridgepace</title>
    <link rel="icon" href="data:," />
  </head>
  <body>
    <p>The link was sent to the app. You can close this tab.</p>
    <p><a>Open in an installed app</a></p>
    <script type="module" src="./forwardLink.js"></script>
  </body>
</html>
