<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <link rel="icon" href="data:," />
    <title>Linnet preview</title>
    <style>
      body {
        display: flex;
        flex-wrap: wrap;
        gap: 40px;
        align-items: center;
        justify-content: center;
        min-height: 100vh;
        margin: 0;
        font:
          14px/1.4 system-ui,
          sans-serif;
        background: light-dark(#e4e4e7, #27272a);
      }
      iframe {
        width: 390px;
        height: min(844px, 100vh - 32px);
        border: 8px solid #18181b;
        border-radius: 28px;
      }
      form {
        display: grid;
        gap: 8px;
        width: 270px;
      }
      h1 {
        margin: 0;
        font-size: 18px;
      }
      label:not(:has([type='checkbox'])) {
        display: grid;
        gap: 2px;
      }
      input,
      select,
      button {
        padding: 6px;
        font: inherit;
      }
      [type='range'] {
        padding: 0;
      }
    </style>
  </head>
  <body>
    <iframe title="Linnet" src="./phone.html" allow="camera; microphone; autoplay"></iframe>
    <form>
      <h1>What the phone would do</h1>
      <label><input type="checkbox" name="offline" /> Offline</label>
      <label><input type="checkbox" name="cameraDenied" /> Camera denied</label>
      <label><input type="checkbox" name="microphoneDenied" /> Microphone denied</label>
      <label
        >Talking uses
        <select name="talking">
          <option value="auto">My microphone, once Whisper is ready</option>
          <option value="words">Always the words below</option>
        </select>
      </label>
      <label>Idea to say <input name="idea" /></label>
      <label>Question to say <input name="question" /></label>
      <label
        >The camera shows
        <select name="scene">
          <option value="auto">What suits the screen</option>
          <option value="flat">A blank sheet, flat</option>
          <option value="tilted">A blank sheet, tilted</option>
          <option value="pencilled">The open guide, pencilled</option>
          <option value="object">An object</option>
          <option value="webcam">My webcam</option>
        </select>
      </label>
      <label
        >The paper is
        <select name="paper">
          <option value="white">White A4</option>
          <option value="square">A square pad</option>
          <option value="yellow">Yellow</option>
          <option value="halfColoured">Half coloured in</option>
        </select>
      </label>
      <label>Bump the paper <input type="range" name="bumpMm" min="-25" max="25" /></label>
      <label>Turn the paper <input type="range" name="turnDegrees" min="-180" max="180" /></label>
      <label>Pass a hand over it <input type="range" name="handPercent" /></label>
      <label
        >The camera gives
        <select name="cameraFault">
          <option value="none">Frames and stills</option>
          <option value="noFrames">Only stills</option>
          <option value="noFramesOrStills">Neither</option>
        </select>
      </label>
      <label
        >A purchase
        <select name="purchase">
          <option value="purchased">Succeeds</option>
          <option value="cancelled">Is cancelled</option>
          <option value="failed">Fails</option>
          <option value="unreachable">Cannot reach the store</option>
        </select>
      </label>
      <div>
        Restart the app with a balance of<br />
        <button type="button" value="0">0</button>
        <button type="button" value="5">5 seconds</button>
        <button type="button" value="600">10 minutes</button>
      </div>
    </form>
    <script type="module" src="./panel.ts"></script>
  </body>
</html>
