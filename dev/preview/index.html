<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Jurat</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./fonts.css" />
    <link rel="stylesheet" href="./page.css" />
  </head>
  <body>
    <div id="root">
      <p class="startup-hint">
        Still starting. If this phone is open in another tab, close that tab.
      </p>
    </div>
    <script type="module" src="./entry.ts"></script>
  </body>
</html>
