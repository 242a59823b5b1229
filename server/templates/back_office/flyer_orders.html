{% extends "back_office/layout.html" %}
{% import "back_office/parts.html" as parts %}

{% block title %}Flyer{% endblock %}
{% block navigation %}{{ parts::render_navigation("flyer-orders") }}{% endblock %}

{% block main %}
<h1>Flyer</h1>
<table>
  <thead>
    <tr><th>Lieferadresse</th><th>Bestellt</th><th class="amount">Menge</th><th>Vorlage</th><th>Status</th></tr>
  </thead>
  <tbody>
    {% for row in page.rows %}
    <tr>
      <td>{{ row.practice_name.to_label() }}<p class="caption">{{ row.name.to_label() }}<br>{{ row.street }}<br>{{ row.postcode }} {{ row.city }}</p></td>
      <td>{{ row.created_at.to_label() }}</td>
      <td class="amount">{{ row.quantity }}</td>
      <td><a href="/back-office/flyers/{{ row.practice_id }}" target="_blank">Flyer öffnen</a></td>
      <td>
        {% if row.status == FlyerOrderStatus::Requested %}
        <form method="post" action="/back-office/flyer-orders/{{ row.id }}">
          <button class="button small">Als versendet markieren</button>
        </form>
        {% else %}
        {{ parts::render_status(row.status) }}
        {% endif %}
      </td>
    </tr>
    {% endfor %}
  </tbody>
</table>
{{ parts::render_pagination(page, "") }}
{% endblock %}
