{% extends "back_office/layout.html" %}
{% import "back_office/parts.html" as parts %}

{% block title %}Konten{% endblock %}
{% block navigation %}{{ parts::render_navigation("accounts") }}{% endblock %}

{% block main %}
<h1>Konten</h1>
<form class="row" role="search">
  <input type="search" name="email" value="{{ query.email }}" aria-label="E-Mail-Adresse" placeholder="Vollständige E-Mail-Adresse" required>
  <button class="button secondary">Suchen</button>
</form>
{% if query.saved %}<p class="banner success" role="status">Gespeichert.</p>{% endif %}
{% if let Some(profile) = profile %}
<div class="columns">
  <dl class="card">
    <dt>Name</dt><dd>{{ profile.name.to_label() }}</dd>
    <dt>Rolle</dt><dd>{{ profile.role.to_label() }}</dd>
    <dt>Praxis</dt><dd>{{ profile.practice_name.to_label() }}</dd>
    <dt>Registriert</dt><dd>{{ profile.created_at.to_label() }}</dd>
  </dl>
  <form method="post" action="/back-office/accounts/{{ profile.id }}" class="card stack">
    <input type="hidden" name="previous_role" value="{{ labels::get_api_name(profile.role) }}">
    <fieldset class="segments" aria-label="Rolle">
      {% for role in ROLES %}
      <label><input type="radio" name="role" value="{{ labels::get_api_name(role) }}" {% if profile.role.eq(role) %}checked{% endif %}>{{ role.to_label() }}</label>
      {% endfor %}
    </fieldset>
    <p class="caption">Die Daten der bisherigen Rolle bleiben erhalten, sind in der App aber nicht mehr zu sehen.</p>
    <button class="button">Rolle ändern</button>
  </form>
</div>
{% else if query.email.is_empty() %}
<p class="card empty">Suche ein Konto, um seine Rolle zu ändern.</p>
{% else %}
<p class="card empty">Zu dieser Adresse gibt es kein Konto.</p>
{% endif %}
{% endblock %}
