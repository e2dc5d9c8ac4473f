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
      :focus-visible {
        outline: 2px solid var(--focus);
      }
    </style>
  </head>
  <body>
    <noscript>Hitstop needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
