<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="referrer" content="strict-origin-when-cross-origin" />
    <meta name="theme-color" content="#0F172A" />
    <title>Hitstop</title>
    <link rel="manifest" href="/manifest.json" />
    <link rel="apple-touch-icon" href="/icon-maskable.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      html {
        background: #f0f4f8;
      }
      @media (prefers-color-scheme: dark) {
        html {
          background: #0f172a;
        }
      }
      html:lang(ja) {
        word-break: auto-phrase;
      }
      html:lang(ko) {
        word-break: keep-all;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      #splash {
        position: fixed;
        inset: 0;
        display: grid;
        place-content: center;
        color: #00bcd4;
        font:
          800 30px -apple-system,
          BlinkMacSystemFont,
          'Segoe UI',
          Roboto,
          sans-serif;
      }
      :focus-visible {
        outline: 2px solid var(--focus);
      }
    </style>
  </head>
  <body>
    <noscript>Hitstop needs JavaScript.</noscript>
    <div id="splash" aria-hidden="true">Hitstop</div>
    <div id="root"></div>
    <script>
      // The first use of Intl is slow, so it is made while the page waits for the app's code.
      setTimeout(() => [new Intl.NumberFormat('en'), new Intl.PluralRules('en')]);
    </script>
  </body>
</html>
