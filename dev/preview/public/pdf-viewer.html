<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>PDF</title>
    <style>
      html {
        scrollbar-width: none;
      }
      body {
        margin: 0;
      }
      canvas {
        display: block;
        width: 100%;
        margin: 10px 0;
        background: white;
      }
    </style>
  </head>
  <body>
    <script type="module" src="/pdf-viewer.js"></script>
  </body>
</html>
