<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex" />
    <title>Singing Pumpkin orders</title>
    <link rel="stylesheet" href="/operator/style.css" />
    <script src="/operator/main.js" defer></script>
  </head>
  <body>
    <h1>Singing Pumpkin orders</h1>
  </body>
</html>
