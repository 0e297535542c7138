<!doctype html>
<html lang="en-IN">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      html {
        color-scheme: light dark;
        background: light-dark(#fbfaf7, #0b0d10);
        -webkit-font-smoothing: antialiased;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      :where(:focus-visible) {
        outline: 2px solid #c78300;
        outline-offset: 1px;
      }
      h1:focus {
        outline: none;
      }
    </style>
  </head>
  <body>
    <noscript>Turn on JavaScript to use the portal.</noscript>
    <div id="root"></div>
  </body>
</html>
