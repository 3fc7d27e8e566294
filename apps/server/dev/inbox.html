<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width" />
    <title>Mizalla development inbox</title>
    <link rel="icon" href="data:," />
    <style>
      body {
        max-width: 640px;
        margin: 32px auto;
        padding: 0 16px;
        background: #f9f9f9;
        color: #3b3b3b;
        font:
          16px/1.7 system-ui,
          sans-serif;
      }
      h1 {
        margin: 0;
        color: #c2185b;
        font-size: 24px;
      }
      h2 {
        margin: 8px 0;
        font-size: 18px;
      }
      article {
        margin: 16px 0;
        padding: 16px 20px;
        border: 1px solid #e8e8e8;
        border-radius: 16px;
        background: white;
      }
      header {
        display: flex;
        justify-content: space-between;
        color: #616161;
        font-size: 14px;
      }
      code {
        display: block;
        border-radius: 12px;
        background: #fff0f5;
        color: #c2185b;
        font-size: 32px;
        font-weight: bold;
        letter-spacing: 6px;
        text-align: center;
        user-select: all;
      }
      article p {
        margin: 8px 0 0;
        white-space: pre-line;
        overflow-wrap: anywhere;
      }
      main:empty::after {
        content: 'No mail yet. Ask for a sign-in code in the app.';
      }
    </style>
  </head>
  <body>
    <h1>Mizalla development inbox</h1>
    <p>Mail from the development server appears here as it arrives, newest first.</p>
    <main></main>
    <template>
      <article>
        <header><strong></strong><time></time></header>
        <h2 dir="rtl" lang="ar"></h2>
        <code></code>
        <p dir="rtl" lang="ar"></p>
      </article>
    </template>
    <script type="module">
      const POLL_INTERVAL_MS = 1000;
      let latestMessageId;

      function renderMessage({ to, subject, text, receivedAt }) {
        const card = document.querySelector('template').content.cloneNode(true);
        card.querySelector('strong').textContent = to;
        card.querySelector('time').textContent = new Date(receivedAt).toLocaleTimeString();
        card.querySelector('h2').textContent = subject;
        card.querySelector('code').textContent = text.match(/^\d{6}$/m)?.[0] ?? '';
        card.querySelector('p').textContent = text.replaceAll('\n\n', '\n');
        return card;
      }

      async function refreshMessages() {
        const messages = await (await fetch('/messages')).json();
        // Rendering again would clear the user's selection.
        if (messages[0]?.messageId === latestMessageId) return;
        latestMessageId = messages[0]?.messageId;
        document.querySelector('main').replaceChildren(...messages.map(renderMessage));
      }

      setInterval(refreshMessages, POLL_INTERVAL_MS);
      refreshMessages();
    </script>
  </body>
</html>
