<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Plumtally preview</title>
    <link rel="icon" href="data:," />
    <style>
      html {
        height: 100%;
        overflow: hidden;
        background: #3a3c41;
      }
      /* The body is the phone. Its transform confines sheets, which are fixed-position children. */
      body {
        height: 100%;
        margin: 0;
        overflow: hidden;
        transform: translateZ(0);
      }
      #root {
        display: flex;
        height: 100%;
      }
      #dev-panel {
        position: fixed;
        top: 0;
        left: 0;
        font: 14px system-ui;
        color: #f4f5f6;
      }
      #dev-panel > button {
        width: 64px;
        height: 6px;
        padding: 0;
        border: 0;
        font-size: 0;
        background: #6b7078;
        color: inherit;
        cursor: pointer;
      }
      #dev-panel > div {
        width: 260px;
        max-height: 85vh;
        overflow: auto;
        padding: 12px 16px;
        border-radius: 12px;
        background: #1e1f22;
      }
      #dev-panel label,
      #dev-panel div button {
        display: flex;
        gap: 8px;
        align-items: center;
        justify-content: space-between;
        margin: 10px 0;
      }
      #dev-panel input[type='text'] {
        width: 120px;
      }
      @media (min-width: 600px) {
        html {
          display: grid;
          place-items: center;
        }
        body {
          width: 390px;
          height: min(844px, 96vh);
          overflow: clip;
          border-radius: 28px;
          box-shadow: 0 0 0 8px #111214;
        }
        #dev-panel {
          top: 16px;
          left: 16px;
        }
        #dev-panel > button {
          width: auto;
          height: auto;
          margin-bottom: 8px;
          padding: 8px 14px;
          border-radius: 999px;
          font: inherit;
          background: #1e1f22;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script src="/dev/app/index.bundle?platform=web&dev=true&lazy=true" defer></script>
  </body>
</html>
