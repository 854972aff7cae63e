<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <meta name="description" content="A private catalogue for collectors of silk scarves." />
    <link rel="icon" type="image/svg+xml" href="/favicon.svg" />
    <title>Silkfold</title>
  </head>
  <body>
    <noscript>Silkfold needs JavaScript to show your collection.</noscript>
    <script type="module" src="/src/main.ts"></script>
  </body>
</html>
