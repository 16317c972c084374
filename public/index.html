<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#f5f5f5" />
    <title>Meal Reminder</title>
    <link rel="manifest" href="/manifest.json" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      html {
        color-scheme: only light;
        background: #f5f5f5;
      }
      html[data-scheme='dark'] {
        color-scheme: dark;
        background: #121212;
      }
      body {
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* The splash, until the app draws. */
      html:not([data-started]) #root {
        visibility: hidden;
      }
      html:not([data-started]) body::before {
        content: '';
        position: fixed;
        inset: 0;
        margin: auto;
        width: 144px;
        height: 144px;
        border-radius: 32px;
        background: url('/icon-192.png') center / cover;
      }
      html:not([data-started], [data-scheme='dark']) body {
        background: #1a73e8;
      }
    </style>
    <script src="/theme.js"></script>
  </head>
  <body>
    <noscript>Meal Reminder needs JavaScript. Turn it on and reload.</noscript>
    <div id="root"></div>
  </body>
</html>
