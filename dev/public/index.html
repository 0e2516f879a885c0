<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Twosay</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
        max-width: 480px;
        margin: 0 auto;
      }
      /* A phone draws no focus outline, and the app's fields show focus with their border. */
      input,
      textarea {
        min-width: 0;
        outline: none;
      }
      /* A multiline field grows with its text, as it does on a phone. */
      textarea {
        field-sizing: content;
      }
    </style>
    <script>
      // Modal focuses a sheet that is still sliding in, and the browser would scroll it out of position.
      const focusElement = HTMLElement.prototype.focus;
      HTMLElement.prototype.focus = function () {
        focusElement.call(this, { preventScroll: true });
      };
    </script>
    <script src="/canvaskit/canvaskit.js"></script>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
