<!doctype html>
<html lang="{{language}}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex" />
    <meta name="description" content="{{page.description}}" />
    <meta property="og:title" content="{{page.previewTitle}}" />
    <title>{{page.previewTitle}}</title>
    <link rel="icon" href="./src/icon.svg" />
    <link rel="stylesheet" href="./src/theme.css" />
    <link rel="stylesheet" href="./src/follow/styles/index.css" />
    <script type="module" src="./src/follow/main.js"></script>
  </head>
  <body>
    <div id="page"></div>
    <noscript><p class="footnote">{{page.noScript}}</p></noscript>
  </body>
</html>
