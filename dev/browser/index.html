<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Huoyuan 货源</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      #root {
        position: relative;
        display: flex;
        overflow: hidden;
      }
      /* A phone knows its Chinese font. Unless it is named, Chromium asks the system for each character. */
      body [dir='auto'] {
        font-family:
          -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, Arial, 'PingFang SC',
          'Microsoft YaHei', 'Noto Sans CJK SC', sans-serif;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
