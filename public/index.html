<!doctype html>
<html lang="en-US">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body {
        height: 100%;
      }
      body {
        /* Unhinted glyph widths, which the cursor's position is worked out from. */
        text-rendering: geometricPrecision;
      }
      #root {
        display: flex;
        height: 100%;
        /* A window too short for the keypad scrolls. */
        min-height: 376px;
      }
      /* Two rings, so that one of them shows on any palette. */
      :focus-visible {
        outline: 2px solid #000 !important;
        outline-offset: -2px;
        box-shadow: inset 0 0 0 4px #fff;
      }
    </style>
  </head>
  <body>
    <noscript>SaySum needs JavaScript. SaySum 需要 JavaScript。</noscript>
    <div id="root"></div>
  </body>
</html>
