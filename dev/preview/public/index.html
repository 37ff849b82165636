<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/vendor/maplibre-gl.css" />
    <link rel="stylesheet" href="/styles/page.css" />
    <link rel="stylesheet" href="/styles/browserArtefacts.css" />
    <link rel="stylesheet" href="/styles/inactiveScreens.css" />
    <link rel="stylesheet" href="/styles/phoneFrame.css" />
    <link rel="stylesheet" href="/styles/dialog.css" />
    <link rel="stylesheet" href="/styles/systemNotice.css" />
    <link rel="stylesheet" href="/styles/map.css" />
    <title>%WEB_TITLE%</title>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
