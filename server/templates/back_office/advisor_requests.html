{% extends "back_office/layout.html" %}
{% import "back_office/parts.html" as parts %}

{% block title %}Beratung{% endblock %}
{% block navigation %}{{ parts::render_navigation("advisor-requests") }}{% endblock %}

{% block main %}
<h1>Beratung</h1>
<table>
  <thead>
    <tr><th>Kontakt</th><th>Nachricht</th><th>Angefragt</th><th>Status</th></tr>
  </thead>
  <tbody>
    {% for row in page.rows %}
    <tr>
      <td>{{ row.name.to_label() }}<p class="caption">{{ row.email.to_label() }}{% if let Some(phone) = row.phone %}<br>{{ phone }}{% endif %}</p></td>
      <td class="message">{{ row.message }}</td>
      <td>{{ row.created_at.to_label() }}</td>
      <td>
        {% if row.is_handled %}
        <span class="status success">Erledigt</span>
        {% else %}
        <form method="post" action="/back-office/advisor-requests/{{ row.id }}">
          <button class="button small">Als erledigt markieren</button>
        </form>
        {% endif %}
      </td>
    </tr>
    {% endfor %}
  </tbody>
</table>
{{ parts::render_pagination(page, "") }}
{% endblock %}
