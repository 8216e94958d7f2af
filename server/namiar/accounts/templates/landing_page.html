<!doctype html>
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="dark" />
    <meta name="theme-color" content="#1c1c1b" />
    <meta name="robots" content="noindex" />
    <title>Namiar</title>
    <style nonce="{{ nonce }}">
      body {
        margin: 0;
        color: #c2c1bd;
        font: 0.9375rem/1.47 Inter, system-ui, sans-serif;
        background:
          radial-gradient(48% 20% at 100% 0, #fff3ab, #fdc53b 40%, #fdc53b00),
          radial-gradient(90% 38% at 100% 0, #d74902 40%, #d7490200),
          radial-gradient(150% 62% at 100% 0, #861301 40%, #86130100),
          #1c1c1b;
      }
      main {
        box-sizing: border-box;
        display: flex;
        flex-direction: column;
        justify-content: space-between;
        gap: 32px;
        max-width: 430px;
        min-height: 100dvh;
        margin: 0 auto;
        padding: 32px 24px;
      }
      header {
        display: flex;
        align-items: center;
        gap: 10px;
        color: #fff;
        font-size: 1.375rem;
        font-weight: 600;
      }
      h1 {
        margin: 0 0 10px;
        color: #fff;
        font-size: 2rem;
        font-weight: 600;
        line-height: 1.16;
        letter-spacing: -0.02em;
      }
      p {
        margin: 0;
      }
      a {
        display: block;
        margin: 24px 0 16px;
        padding: 16px;
        border-radius: 999px;
        background: #fff;
        color: #0a0a0a;
        font-size: 1rem;
        font-weight: 600;
        text-align: center;
        text-decoration: none;
      }
      a:active {
        opacity: 0.8;
      }
      a:focus-visible {
        outline: 2px solid #ff7a45;
        outline-offset: 3px;
      }
      .hint {
        color: #a3a29d;
        font-size: 0.8125rem;
        text-align: center;
      }
    </style>
  </head>
  <body>
    <main>
      <header>
        <svg width="32" height="32" viewBox="0 0 32 32" aria-hidden="true">
          <path d="M27.9 14.3A12 12 0 1 1 17.7 4.1" fill="none" stroke="#fff" stroke-width="3" stroke-linecap="round" />
          <circle cx="16" cy="16" r="4" fill="#fff" />
          <circle cx="24.5" cy="7.5" r="3" fill="#ff7a45" />
        </svg>
        Namiar
      </header>
      <section id="complete-link" hidden>
        <h1>{{ texts.heading }}</h1>
        <p>{{ texts.page_instruction }}</p>
        <a id="open-app" href="{{ app_link }}">{{ texts.open_app_button }}</a>
        <p class="hint">{{ texts.other_device_hint }}</p>
      </section>
      <section id="incomplete-link">
        <h1>{{ texts.incomplete_heading }}</h1>
        <p>{{ texts.incomplete_instruction }}</p>
      </section>
    </main>
    <script nonce="{{ nonce }}">
      const button = document.getElementById("open-app");
      const appLink = button.getAttribute("href");

      function applyToken() {
        const token = new URLSearchParams(location.hash.slice(1)).get("token");
        document.getElementById("complete-link").hidden = !token;
        document.getElementById("incomplete-link").hidden = Boolean(token);
        if (!token) return;
        button.href = `${appLink}?token=${encodeURIComponent(token)}`;
        // A desktop browser has no handler for the app's scheme and may show an error page.
        if (matchMedia("(pointer: coarse)").matches) location.assign(button.href);
      }

      applyToken();
      // A second link differs only in its fragment, so the same tab does not reload for it.
      addEventListener("hashchange", applyToken);
    </script>
  </body>
</html>
