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
        background: radial-gradient(circle at 50% 40%, #3a3c41, #1c1d20);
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
      /* A phone's scroll indicators take no width. */
      body * {
        scrollbar-width: none;
      }
      #dev-panel {
        position: fixed;
        top: 0;
        left: 0;
        font:
          14px Exo_400Regular,
          system-ui;
        color: #f4f5f6;
        color-scheme: dark;
      }
      #dev-panel > header {
        display: none;
        width: 292px;
      }
      #dev-panel h1 {
        margin: 0;
        font:
          24px Exo_600SemiBold,
          system-ui;
      }
      #dev-panel p {
        margin: 8px 0 16px;
        line-height: 20px;
        color: #c4c7cc;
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
        max-height: calc(100vh - 260px);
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
      #dev-panel input {
        flex-shrink: 0;
        accent-color: #67e638;
      }
      #dev-panel input[type='text'],
      #dev-panel div button {
        padding: 6px 10px;
        border: 1px solid #6b7078;
        border-radius: 8px;
        font: inherit;
        color: inherit;
        background: #131313;
      }
      #dev-panel input[type='text'] {
        width: 110px;
      }
      @media (min-width: 1100px) {
        #dev-panel > header {
          display: block;
        }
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
          top: 32px;
          left: 32px;
        }
        #dev-panel > button {
          width: auto;
          height: auto;
          margin-bottom: 8px;
          padding: 8px 14px;
          border-radius: 999px;
          border: 1px solid #6b7078;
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
