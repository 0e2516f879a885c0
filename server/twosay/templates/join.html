{% extends "page.html" %}
{% set text = {
  "en": {
    "title": "You’re invited to Twosay",
    "lead": "Swipe the same quick quiz, then see where the two of you agree.",
    "ticket": "Ticket for two",
    "validity": "Valid for 48 hours after it was created",
    "open": "Open in Twosay",
    "help": "Don’t have the app yet?",
    "steps": [
      "Install Twosay from your phone’s app store.",
      "Sign in with your e-mail address.",
      "Open this link again, or type the code in the app.",
    ],
    "invalid_title": "This link looks incomplete",
    "invalid_lead": "Ask your partner to send the invitation again, or type their six-character code in the app.",
  },
  "tr": {
    "title": "Twosay’e davetlisin",
    "lead": "Aynı kısa testi çözün, nerede aynı düşündüğünüzü birlikte görün.",
    "ticket": "İki kişilik bilet",
    "validity": "Oluşturulduktan sonra 48 saat geçerli",
    "open": "Twosay’de aç",
    "help": "Uygulama henüz sende yok mu?",
    "steps": [
      "Telefonunun uygulama mağazasından Twosay’i indir.",
      "E-posta adresinle giriş yap.",
      "Bu bağlantıyı yeniden aç ya da kodu uygulamaya yaz.",
    ],
    "invalid_title": "Bu bağlantı eksik görünüyor",
    "invalid_lead": "Sevgilinden daveti yeniden göndermesini iste ya da altı karakterli kodunu uygulamaya yaz.",
  },
}[language] %}

{% block title %}{{ text.title if code else text.invalid_title }}{% endblock %}

{% block head %}
<meta name="robots" content="noindex">
<meta property="og:title" content="{{ text.title }}">
<meta property="og:description" content="{{ text.lead }}">
<style>
  main { max-width: 26rem; padding-top: 0; text-align: center; }
  svg { width: 128px; }
  h1 { margin: 8px 0; }
  .lead { margin: 0 0 24px; color: var(--text-secondary); }
  .ticket { border-radius: 22px; background: linear-gradient(135deg, #4a1d5c, #bc2c5e); color: #fff; }
  .ticket p { margin: 0; padding: 16px 24px; font-size: 0.9375rem; }
  .ticket .code {
    padding: 0 0 24px; font-size: min(2.75rem, 11vw); font-weight: 800; letter-spacing: 0.12em;
    line-height: 1.1; -webkit-user-select: all; user-select: all;
  }
  .code span { margin-left: 0.35em; }
  .validity { position: relative; border-top: 2px dashed #ffffff59; }
  .validity::before, .validity::after {
    content: ""; position: absolute; top: -13px; width: 24px; height: 24px;
    border-radius: 50%; background: var(--background);
  }
  .validity::before { left: -12px; }
  .validity::after { right: -12px; }
  .button {
    display: block; margin: 16px 0 24px; padding: 14px; border-radius: 18px;
    background: var(--primary); color: var(--on-primary); font-weight: 800; text-decoration: none;
  }
  section {
    padding: 16px; border: 1px solid var(--border); border-radius: 22px;
    background: var(--surface); text-align: left;
  }
  section h2 { margin-top: 0; font-size: 1.125rem; }
  ol { margin: 0; padding-left: 24px; color: var(--text-secondary); font-size: 0.9375rem; }
  li + li { margin-top: 4px; }
  li::marker { color: var(--primary); font-weight: 800; }
</style>
{% endblock %}

{% block content %}
{% include "logo.svg" %}
<h1>{{ self.title() }}</h1>
<p class="lead">{{ text.lead if code else text.invalid_lead }}</p>
{% if code %}
<div class="ticket">
  <p>{{ text.ticket }}</p>
  <p class="code" translate="no">{{ code[:3] }}<span>{{ code[3:] }}</span></p>
  <p class="validity">{{ text.validity }}</p>
</div>
<a class="button" href="twosay://join/{{ code }}">{{ text.open }}</a>
<section>
  <h2>{{ text.help }}</h2>
  <ol>
    {% for step in text.steps %}
    <li>{{ step }}</li>
    {% endfor %}
  </ol>
</section>
{% endif %}
{% endblock %}
