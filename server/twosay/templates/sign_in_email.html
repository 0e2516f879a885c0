<!doctype html>
{# Styles are inline, because mail clients drop style sheets. #}
<html lang="{{ language }}">
<body style="margin: 0; padding: 32px 16px; background: #fff6f7; color: #35182f; font: 17px/1.5 system-ui, sans-serif">
  <div style="max-width: 400px; margin: 0 auto; padding: 32px 24px; border: 1px solid #f1dde3; border-radius: 22px; background: #fff; text-align: center">
    <p style="margin: 0; font: 700 28px Georgia, serif">Twosay</p>
    <p>{{ introduction }}</p>
    <p style="margin: 24px 0; padding: 16px; border-radius: 16px; background: #fde8ee; color: #bc2c5e; font-size: 36px; font-weight: 800; letter-spacing: 6px">{{ code }}</p>
    <p style="margin: 0; color: #73596b; font-size: 15px">{{ footer }}</p>
  </div>
</body>
</html>
