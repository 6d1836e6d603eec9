<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>GateCue preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./preview/fonts.css" />
    <link rel="stylesheet" href="./preview/panel.css" />
    <script>
      if (innerWidth < 800) location.replace('/phone.html');
    </script>
  </head>
  <body>
    <!-- A frame gives the app a phone-sized window to measure. -->
    <iframe title="Phone" src="/phone.html"></iframe>
    <aside id="panel" aria-label="Phone controls"></aside>
  </body>
</html>
