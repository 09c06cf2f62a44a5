<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Daykeel</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/fonts/inter/index.css" />
    <style>
      @font-face {
        font-family: MaterialDesignIcons;
        src: url('/fonts/icons/MaterialDesignIcons.ttf');
      }
      html,
      body,
      #root {
        display: flex;
        flex: 1;
        height: 100%;
        margin: 0;
        overflow: clip;
        min-width: 0;
      }
      /* Inter stands in for the phone's system font, and overlay scrollbars take no space. */
      #root :not([style*='MaterialDesignIcons']) {
        font-family: 'Inter Variable', system-ui, sans-serif;
        scrollbar-width: none;
      }
      /* Phone inputs have no focus outline, and multiline ones grow with their text. */
      #root :is(input, textarea) {
        outline: none;
        min-width: 0;
      }
      #root textarea {
        field-sizing: content;
      }
      /* Focusing an input of a sheet that is still sliding in must not scroll its container. */
      [role='dialog'] > div > div {
        overflow: clip !important;
      }
      /* As on a phone, a covered screen keeps its size and so its scroll position. */
      [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script src="/settings.js"></script>
    <script src="/dev/preview/index.bundle?platform=web"></script>
  </body>
</html>
