<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" type="image/svg+xml" href="/favicon.svg" />
    <title>Silkfold</title>
  </head>
  <body>
    <script type="module" src="/main.ts"></script>
  </body>
</html>
