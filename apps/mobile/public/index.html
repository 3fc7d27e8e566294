<!doctype html>
<html lang="ar" dir="rtl">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #f9f9f9;
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <noscript>فعّل جافاسكربت في متصفحك لتشغيل مظلّة.</noscript>
    <div id="root"></div>
  </body>
</html>
