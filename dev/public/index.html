<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      #dev-panel {
        display: none;
      }

      /* As on a phone, an icon does not shrink, and `thumbColor` holds for a switch that is on. */
      svg {
        flex-shrink: 0;
      }
      div:has(+ input[role="switch"]:checked) {
        background-color: #fff !important;
      }

      /* A wide window shows the app and its modals in a phone-sized frame, beside the dev panel. */
      @media (min-width: 900px) {
        body {
          --frame-width: 390px;
          --frame-height: 844px;
          background: #8c8c91 !important;
        }
        body[data-orientation="landscape"] {
          --frame-width: 844px;
          --frame-height: 390px;
        }
        #root,
        body > div:not(#root):has([aria-modal]) {
          position: fixed;
          inset: 0 340px 0 0;
          width: min(var(--frame-width), 100% - 372px);
          height: min(var(--frame-height), 100% - 32px);
          margin: auto;
          border-radius: 28px;
          contain: paint;
        }
        #dev-panel {
          display: grid;
          align-content: start;
          gap: 8px;
          position: fixed;
          inset: 0 0 0 auto;
          width: 300px;
          padding: 20px;
          overflow-y: auto;
          color-scheme: dark;
          color: #f9fafb;
          background: #1a1a1a;
          font: 13px system-ui;
        }
        #dev-panel label {
          display: grid;
          grid-template-columns: 1fr 160px;
          align-items: center;
        }
        #dev-panel :is(select, input) {
          padding: 6px;
          border: 0;
          border-radius: 8px;
          background: #2a2a2c;
          font: inherit;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <aside id="dev-panel"><h2>Dev panel</h2></aside>
  </body>
</html>
