<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#0458AB" />
    <title>Walkboard</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* Two tones, so that it shows on any ground, and inside the control, where no card clips it. */
      :focus-visible {
        outline: 2px solid #0458ab;
        outline-offset: -2px;
        box-shadow: inset 0 0 0 4px #fff;
      }
      [data-place]:focus-visible {
        outline: none;
        box-shadow: none;
      }
      div:has(> [data-cell]) {
        reading-flow: source-order;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #112a4a;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Walkboard needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
