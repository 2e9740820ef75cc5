<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Daycoat</title>
    <link rel="icon" href="../assets/icon/icon.svg" />
    <link rel="stylesheet" href="./preview/layout.css" />
    <link rel="stylesheet" href="./preview/systemControls.css" />
  </head>
  <body>
    <main id="phone"></main>
    <aside id="panel" aria-label="Dev panel"></aside>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
