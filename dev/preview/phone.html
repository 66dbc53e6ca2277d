<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <link rel="icon" href="data:," />
    <title>Linnet</title>
    <style>
      @font-face {
        font-family: PlusJakartaSans-Regular;
        src: url(../../assets/fonts/PlusJakartaSans-Regular.ttf);
      }
      @font-face {
        font-family: PlusJakartaSans-SemiBold;
        src: url(../../assets/fonts/PlusJakartaSans-SemiBold.ttf);
      }
      @font-face {
        font-family: PlusJakartaSans-Bold;
        src: url(../../assets/fonts/PlusJakartaSans-Bold.ttf);
      }
      html,
      body,
      #app {
        display: flex;
        flex: 1;
        flex-direction: column;
        height: 100%;
        margin: 0;
        overflow: hidden;
        user-select: none;
        touch-action: pan-x pan-y;
      }
    </style>
  </head>
  <body>
    <div id="app"></div>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
