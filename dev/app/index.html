<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Ridgepace development</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./fonts.css" />
    <link rel="stylesheet" href="./panel/panel.css" />
  </head>
  <body>
    <iframe id="phone" title="Ridgepace app" src="./phone.html"></iframe>
    <aside id="panel"></aside>
    <script type="module" src="./panel/main.jsx"></script>
  </body>
</html>
