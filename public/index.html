<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="only light" />
    <title>Meal Reminder</title>
    <link rel="manifest" href="/manifest.json" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        background: #f5f5f5;
      }
      #root {
        display: flex;
      }
      /* The splash, until the app draws. */
      #root:empty {
        background: #1a73e8 url('/icon-192.png') center / 144px no-repeat;
      }
    </style>
  </head>
  <body>
    <noscript>Meal Reminder needs JavaScript. Turn it on and reload.</noscript>
    <div id="root"></div>
  </body>
</html>
