<!doctype html>
<html lang="{% block language %}de{% endblock %}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="robots" content="noindex">
    <title>{% block title %}{% endblock %} · Salbei</title>
    <link rel="icon" href="/assets/logo.svg">
    <link rel="stylesheet" href="/assets/base.css">
    {%- block head %}{% endblock %}
  </head>
  <body>
    {%- block body %}
    <main class="narrow">
      <p class="brand"><img src="/assets/logo.svg" alt="" width="36" height="36">Salbei</p>
      {%- block content %}{% endblock %}
      {%- block footer %}{% endblock %}
    </main>
    {%- endblock %}
  </body>
</html>
