<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Daykeel preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/fonts/inter/index.css" />
    <style>
      body {
        display: flex;
        gap: 40px;
        align-items: center;
        justify-content: center;
        height: 100dvh;
        margin: 0;
        background: #e2e4e9;
        color: #111827;
        font:
          14px/1.5 'Inter Variable',
          system-ui,
          sans-serif;
      }
      iframe {
        width: 390px;
        height: min(844px, 96dvh);
        border: 0;
        border-radius: 36px;
        background: #f9fafb;
        box-shadow: 0 8px 40px #0002;
      }
      details {
        width: 280px;
      }
      summary {
        font-weight: 600;
        cursor: pointer;
      }
      button {
        display: block;
        width: 100%;
        margin: 8px 0;
        padding: 12px;
        border: 0;
        border-radius: 22px;
        background: #0f172a;
        color: #fff;
        font: inherit;
        cursor: pointer;
      }
      @media (max-width: 760px) {
        body {
          flex-direction: column-reverse;
          gap: 0;
        }
        iframe {
          flex: 1;
          width: 100%;
          min-height: 0;
          border-radius: 0;
        }
        details {
          width: calc(100% - 24px);
          padding: 3px 0;
          font-size: 12px;
        }
      }
    </style>
  </head>
  <body>
    <iframe title="Daykeel" src="/app.html" allow="microphone; clipboard-write"></iframe>
    <details>
      <summary>Preview tools · sign-in code: <output id="latest-code"></output></summary>
      <div id="test-logins"></div>
      <p>
        Any other address gets a new, empty account. Its code appears above; no mail leaves this
        machine.
      </p>
      <p>
        <label>Fake Google account <input id="google-account" type="email" /></label>
        An address outside <code>daykeel.test</code> and <code>gmail.com</code> is confirmed by
        code.
      </p>
      <p id="fake-ai-notice" hidden>
        <strong>The AI model is a fake</strong> that answers from rules. Set
        <code>AI_BASE_URL</code> and <code>AI_MODEL</code> to use a real one.
      </p>
      <p>
        For a second device, open a private window. To go offline, use the browser's network tools.
      </p>
    </details>
    <script src="/settings.js"></script>
    <script type="module" src="/preview-tools.js"></script>
  </body>
</html>
