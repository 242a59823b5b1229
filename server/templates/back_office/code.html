{% extends "back_office/document.html" %}

{% block title %}Code eingeben{% endblock %}

{% block content %}
<h1>Code eingeben</h1>
<p>Wir haben dir einen sechsstelligen Code per E-Mail geschickt.</p>
{% if let Some(message) = error %}<p class="banner danger" role="alert">{{ message }}</p>{% endif %}
<form method="post" class="stack">
  <label>
    <span class="label">Code</span>
    <input name="code" inputmode="numeric" autocomplete="one-time-code" required autofocus>
  </label>
  <button class="button">Anmelden</button>
  <a class="button secondary" href="/back-office/sign-in">Neuen Code anfordern</a>
</form>
{% endblock %}
