<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="description" content="Your day's video and hours, sent in one go." />
    <!-- The default theme's ground, shown until the script has loaded. -->
    <meta name="theme-color" content="#f2f4f2" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#101413" media="(prefers-color-scheme: dark)" />
    <title>%WEB_TITLE%</title>
    <link rel="stylesheet" href="/brand/wght.css" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      html {
        color-scheme: light dark;
        background: light-dark(#f2f4f2, #101413);
      }
      body {
        overflow: hidden;
        -webkit-font-smoothing: antialiased;
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <noscript>Shiftreel needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
