{% extends "back_office/layout.html" %}
{% import "back_office/parts.html" as parts %}

{% block title %}Protokoll{% endblock %}
{% block navigation %}{{ parts::render_navigation("audit-log") }}{% endblock %}

{% block main %}
<h1>Protokoll</h1>
<table>
  <thead>
    <tr><th>Zeit</th><th>Teammitglied</th><th>Aktion</th><th>Konto</th></tr>
  </thead>
  <tbody>
    {% for row in page.rows %}
    <tr>
      <td>{{ row.occurred_at.to_label() }}</td>
      <td>{{ row.staff_email }}</td>
      <td>{{ row.description }}</td>
      <td>{{ row.account_email.to_label() }}</td>
    </tr>
    {% endfor %}
  </tbody>
</table>
{{ parts::render_pagination(page, "") }}
{% endblock %}
