<!doctype html>
<!-- SLOT(account) -->
<html lang="en">
  <head>
    <title>Ridgepace</title>
  </head>
  <body></body>
</html>
