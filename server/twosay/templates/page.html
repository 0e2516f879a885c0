<!doctype html>
<html lang="{{ language }}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="referrer" content="no-referrer">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<title>{% block title %}{% endblock %} · Twosay</title>
<style>
  :root {
    color-scheme: light dark;
    --background: #fff6f7; --surface: #fff; --tint: #fde8ee; --border: #f1dde3;
    --text: #35182f; --text-secondary: #73596b; --primary: #bc2c5e; --on-primary: #fff;
    --serif: Fraunces, ui-serif, Georgia, serif;
  }
  @media (prefers-color-scheme: dark) {
    :root {
      --background: #14112a; --surface: #201c3d; --tint: #2e2757; --border: #352f5e;
      --text: #f5f1ff; --text-secondary: #b3abd4; --primary: #b9a2ff; --on-primary: #1b1240;
    }
  }
  * { box-sizing: border-box; }
  body {
    margin: 0; background: var(--background); color: var(--text);
    font: 1.0625rem/1.5 Nunito, ui-rounded, system-ui, sans-serif;
  }
  header, main { max-width: 40rem; margin: 0 auto; padding: 16px; }
  header { display: flex; align-items: center; justify-content: space-between; }
  header strong { font: 700 1.5rem var(--serif); }
  header a {
    padding: 10px 16px; border: 1px solid var(--border); border-radius: 22px;
    background: var(--surface); color: var(--text); font-size: 0.9375rem; font-weight: 700;
    text-decoration: none;
  }
  h1, h2 { font-family: var(--serif); line-height: 1.2; }
  h1 { font-size: 1.75rem; }
  h2 { margin: 32px 0 8px; font-size: 1.25rem; }
  a { color: var(--primary); }
  a:active { opacity: 0.8; }
</style>
{% block head %}{% endblock %}
</head>
<body>
<header>
  <strong>Twosay</strong>
  {% if language == "tr" %}
  <a href="?language=en" lang="en">English</a>
  {% else %}
  <a href="?language=tr" lang="tr">Türkçe</a>
  {% endif %}
</header>
<main>{% block content %}{% endblock %}</main>
</body>
</html>
