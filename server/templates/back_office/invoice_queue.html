{% extends "back_office/layout.html" %}
{% import "back_office/parts.html" as parts %}

{% block title %}Rechnungen{% endblock %}
{% block navigation %}{{ parts::render_navigation("invoices") }}{% endblock %}

{% block main %}
<h1>Rechnungen</h1>
<form class="row" role="search">
  <input type="search" name="search" value="{{ filter.search }}" aria-label="Vorgang oder E-Mail-Adresse" placeholder="Vorgang oder E-Mail-Adresse">
  <button class="button secondary">Suchen</button>
</form>
<nav class="segments" aria-label="Status">
  {% for status in OUTCOME_STATUSES %}
  <a href="?status={{ labels::get_api_name(status) }}" aria-current="{{ filter.search.is_empty() && !filter.unknown && filter.status.eq(status) }}">{{ status.to_label() }}</a>
  {% endfor %}
  <a href="?unknown=true" aria-current="{{ filter.search.is_empty() && filter.unknown }}">Versand unklar</a>
</nav>
<table>
  <thead>
    <tr><th>Vorgang</th><th>Patient/in</th><th>Eingereicht</th><th class="amount">Betrag</th><th>Status</th></tr>
  </thead>
  <tbody>
    {% for row in page.rows %}
    <tr>
      <td><a href="/back-office/invoices/{{ row.id }}">{{ row.reference }}</a></td>
      <td>{{ row.name.to_label() }}<p class="caption">{{ row.email.to_label() }}</p></td>
      <td>{{ row.submitted_at.to_label() }}</td>
      <td class="amount">{{ row.amount_eur.to_label() }}</td>
      <td>{{ parts::render_status(row.status) }}</td>
    </tr>
    {% endfor %}
  </tbody>
</table>
{% let parameters = "status={}&unknown={}&search={}"|format(labels::get_api_name(filter.status), filter.unknown, filter.search|urlencode_strict) %}
{{ parts::render_pagination(page, parameters) }}
{% endblock %}
