{% extends "page.html" %}
{% block title %}{{ document.title }}{% endblock %}
{% block head %}
<style>
  h1 { margin: 0; }
  .updated { margin: 4px 0 16px; color: var(--text-secondary); font-size: 0.9375rem; }
  .summary, section { margin: 0 0 12px; padding: 20px; border-radius: 22px; }
  .summary { background: var(--primary); color: var(--on-primary); font: 700 1.25rem/1.35 var(--serif); }
  section { border: 1px solid var(--border); background: var(--surface); overflow-wrap: anywhere; }
  section h2 { margin: 0; }
  section p, li { margin: 8px 0 0; }
  ul { margin: 0; padding-left: 20px; }
  li::marker { color: var(--primary); }
  .contact { background: var(--tint); }
  .contact a { display: inline-block; padding: 10px 0; font-weight: 700; }
</style>
{% endblock %}
{% block content %}
<h1>{{ document.title }}</h1>
<p class="updated">{{ document.updated }}</p>
<p class="summary">{{ document.summary }}</p>
{% for section in document.sections %}
<section>
  <h2>{{ section.heading }}</h2>
  {% for paragraph in section.paragraphs %}
  <p>{{ paragraph | replace("{operator}", operator_name) }}</p>
  {% endfor %}
  {% if section.items %}
  <ul>
    {% for item in section.items %}
    <li>{{ item }}</li>
    {% endfor %}
  </ul>
  {% endif %}
</section>
{% endfor %}
<section class="contact">
  <h2>{{ document.contact_heading }}</h2>
  <p>{{ operator_name }}</p>
  <a href="mailto:{{ operator_email }}">{{ operator_email }}</a>
</section>
{% endblock %}
