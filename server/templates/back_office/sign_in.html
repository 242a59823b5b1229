{% extends "back_office/document.html" %}

{% block title %}Backoffice{% endblock %}

{% block content %}
<h1>Backoffice</h1>
<p>Melde dich mit deinem Teamkonto an.</p>
{% if let Some(message) = error %}<p class="banner danger" role="alert">{{ message }}</p>{% endif %}
<form method="post" class="stack">
  <label>
    <span class="label">E-Mail</span>
    <input type="email" name="email" value="{{ email }}" autocomplete="username" required autofocus>
  </label>
  <label>
    <span class="label">Passwort</span>
    <input type="password" name="password" autocomplete="current-password" required>
  </label>
  <button class="button">Weiter</button>
</form>
{% endblock %}
