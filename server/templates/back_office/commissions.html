{% extends "back_office/layout.html" %}
{% import "back_office/parts.html" as parts %}

{% block title %}Provisionen{% endblock %}
{% block navigation %}{{ parts::render_navigation("commissions") }}{% endblock %}

{% block main %}
<h1>Provisionen</h1>
<p>Verträge sind Selbstauskünfte. Bestätige eine Provision erst, wenn der Vertrag nachgewiesen ist.</p>
<nav class="segments" aria-label="Status">
  {% for option in STATUSES %}
  <a href="?status={{ labels::get_api_name(option) }}" aria-current="{{ status.eq(option) }}">{{ option.to_label() }}</a>
  {% endfor %}
</nav>
{% let parameters = "status={}"|format(labels::get_api_name(status)) %}
<table>
  <thead>
    <tr><th>Auszahlung an</th><th>Empfohlen</th><th>Entstanden</th><th class="amount">Betrag</th><th>Status</th></tr>
  </thead>
  <tbody>
    {% for row in page.rows %}
    <tr>
      <td>{{ row.payee_name.to_label() }}<p class="caption">{{ labels::format_iban(row.payee_iban.as_deref()) }}<br>{{ row.midwife_email.to_label() }}</p></td>
      <td>{{ row.patient_name.to_label() }}<p class="caption">{{ row.insurer_names.to_label() }}<br>{{ row.patient_email.to_label() }}</p></td>
      <td>{{ row.created_at.to_label() }}</td>
      <td class="amount">{{ row.amount_eur.to_label() }}</td>
      <td>
        {% if status.can_change_to(CommissionStatus::Cancelled) %}
        <form method="post" action="/back-office/commissions/{{ row.id }}?{{ parameters }}" class="row">
          <input type="hidden" name="payee_iban" value="{{ row.payee_iban.to_label() }}">
          {% if status.can_change_to(CommissionStatus::Paid) %}
          <button class="button small" name="status" value="paid">Überwiesen</button>
          {% else %}
          <button class="button small" name="status" value="approved">Bestätigen</button>
          {% endif %}
          <details>
            <summary class="button secondary small">Stornieren</summary>
            <button class="button secondary small danger" name="status" value="cancelled">Endgültig stornieren</button>
          </details>
        </form>
        {% else %}
        {{ parts::render_status(status) }}
        {% endif %}
      </td>
    </tr>
    {% endfor %}
  </tbody>
</table>
{{ parts::render_pagination(page, parameters) }}
{% endblock %}
