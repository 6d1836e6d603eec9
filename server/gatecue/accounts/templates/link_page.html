<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex" />
    <title>GateCue</title>
    <style>
      :root {
        color-scheme: light dark;
        --background: #f8fafc;
        --surface: #ffffff;
        --border: #e2e8f0;
        --text: #0f172a;
        --secondary: #475569;
        --primary: #0e7bb0;
        --on-primary: #ffffff;
        --primary-tint: #e6f3fa;
      }
      @media (prefers-color-scheme: dark) {
        :root {
          --background: #0b1220;
          --surface: #151e2e;
          --border: #273449;
          --text: #f1f5f9;
          --secondary: #b4c0d3;
          --primary: #5cc0f0;
          --on-primary: #04202f;
          --primary-tint: #12304a;
        }
      }
      body {
        display: grid;
        place-items: center;
        box-sizing: border-box;
        min-height: 100dvh;
        margin: 0;
        padding: 16px;
        background: var(--background);
        color: var(--text);
        font: 16px/1.5 Inter, -apple-system, 'Segoe UI', Roboto, sans-serif;
        text-align: center;
      }
      main {
        max-width: 340px;
        padding: 32px 24px 24px;
        background: var(--surface);
        border: 1px solid var(--border);
        border-radius: 20px;
      }
      svg {
        padding: 18px;
        background: var(--primary-tint);
        border-radius: 50%;
        fill: var(--primary);
      }
      h1 {
        margin: 12px 0 8px;
        font-size: 24px;
        font-weight: 800;
        line-height: 1.25;
      }
      p {
        margin: 0;
        color: var(--secondary);
      }
      a {
        display: block;
        margin: 24px 0 16px;
        padding: 14px 16px;
        background: var(--primary);
        border-radius: 14px;
        color: var(--on-primary);
        font-weight: 700;
        text-decoration: none;
      }
      a:active {
        opacity: 0.8;
      }
      #hint {
        font-size: 14px;
      }
    </style>
  </head>
  <body>
    <main>
      <svg width="36" height="36" viewBox="0 0 24 24" aria-hidden="true">
        <path fill-rule="evenodd" d="M12 1a8 8 0 0 0-8 8c0 6 8 14 8 14s8-8 8-14a8 8 0 0 0-8-8Zm0 4.5a2.5 2.5 0 0 1 1.1 4.75L13.8 14h-3.6l.7-3.75A2.5 2.5 0 0 1 12 5.5Z" />
      </svg>
      <h1 id="heading">Sign in to GateCue</h1>
      <p id="message">Turn on JavaScript in this browser to continue.</p>
      <div id="action" hidden>
        <a id="button"></a>
        <p id="hint"></p>
      </div>
    </main>
    <script>
      const TEXTS = {
        en: {
          heading: 'Sign in to GateCue',
          message: 'Open the app to finish signing in.',
          button: 'Open GateCue',
          hint: 'Nothing happens? Open the e-mail on the phone where GateCue is installed.',
          incompleteHeading: 'This link is incomplete',
          incompleteMessage: 'Tap the button in the e-mail again, or ask for a new link in the GateCue app.',
        },
        es: {
          heading: 'Inicia sesión en GateCue',
          message: 'Abre la app para terminar de iniciar sesión.',
          button: 'Abrir GateCue',
          hint: '¿No pasa nada? Abre el correo en el teléfono donde tienes instalada GateCue.',
          incompleteHeading: 'Este enlace está incompleto',
          incompleteMessage: 'Vuelve a tocar el botón del correo o pide un enlace nuevo en la app de GateCue.',
        },
      };
      const language = navigator.language.startsWith('es') ? 'es' : 'en';
      const texts = TEXTS[language];
      const token = new URLSearchParams(location.hash.slice(1)).get('token');
      const getElement = id => document.getElementById(id);

      document.documentElement.lang = language;
      getElement('heading').textContent = token ? texts.heading : texts.incompleteHeading;
      getElement('message').textContent = token ? texts.message : texts.incompleteMessage;
      if (token) {
        const appUrl = `gatecue://auth/verify?token=${encodeURIComponent(token)}`;
        getElement('button').textContent = texts.button;
        getElement('button').href = appUrl;
        getElement('hint').textContent = texts.hint;
        getElement('action').hidden = false;
        // Some browsers open an app only after a tap, so the button stays.
        location.href = appUrl;
      }
    </script>
  </body>
</html>
