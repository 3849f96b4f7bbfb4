<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="description" content="Find a real game of chess nearby." />
    <meta name="theme-color" content="#C2185B" />
    <title>Local Chess</title>
    <link rel="manifest" href="/manifest.json" />
    <link rel="apple-touch-icon" href="/icon-512.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        background: #f8f9fa;
      }
      #root {
        display: flex;
        flex: 1;
      }
      /* Inside the control, where no card or list can clip it. */
      :focus-visible {
        outline-offset: -2px;
      }
      @media (prefers-color-scheme: dark) {
        html {
          color-scheme: dark;
        }
        body {
          background: #121212;
          color: #fff;
        }
      }
    </style>
    <script src="/keep-offline.js" defer></script>
  </head>
  <body>
    <noscript>Local Chess needs JavaScript. Turn it on and reload.</noscript>
    <div id="root"></div>
  </body>
</html>
