{% extends "back_office/layout.html" %}
{% import "back_office/parts.html" as parts %}

{% block title %}{{ invoice.reference }}{% endblock %}
{% block navigation %}{{ parts::render_navigation("invoices") }}{% endblock %}

{% block main %}
<header class="row"><h1>{{ invoice.reference }}</h1>{{ parts::render_status(invoice.status) }}</header>
{% if is_saved %}<p class="banner success" role="status">Gespeichert.</p>{% endif %}
{% if let Some(error) = error %}
<p class="banner danger" role="alert">{{ self::describe_error(error.code()) }}</p>
{% endif %}
<div class="columns">
  <section class="stack">
    <h2 class="label">Details</h2>
    <dl class="card">
      <dt>Patient/in</dt><dd>{{ patient.name.to_label() }}</dd>
      <dt>E-Mail</dt><dd>{{ patient.email }}</dd>
      {% if let Some(contract) = contract %}
      <dt>Versicherung</dt><dd>{{ contract.insurer_name }}</dd>
      <dt>Vertragsnummer</dt><dd>{{ contract.policy_no }}</dd>
      {% endif %}
      <dt>Praxis</dt><dd>{{ invoice.provider_name.to_label() }}</dd>
      <dt>Behandlung</dt><dd>{{ invoice.service_date.to_label() }}</dd>
      <dt>Rechnungsbetrag</dt><dd>{{ invoice.amount_eur.to_label() }}</dd>
    </dl>
    <h2 class="label">Versand</h2>
    {% for submission in submissions %}
    <dl class="card">
      <dt>{{ submission.started_at.to_label() }}</dt><dd>{{ submission.outcome.to_label() }}, {{ submission.amount_eur.to_label() }}</dd>
      <dt>An</dt><dd>{{ submission.recipient }}</dd>
      <dt>Message-ID</dt><dd class="caption">{{ submission.message_id }}</dd>
    </dl>
    {% endfor %}
    <h2 class="label">Verlauf</h2>
    <dl class="card">
      {% for event in invoice.timeline %}
      <dt>{{ event.occurred_at.to_label() }} · {{ event.actor.to_label() }}</dt>
      <dd>{{ event.status.to_label() }}{% if let Some(amount) = event.reimbursed_eur %}, {{ amount.to_label() }}{% endif %}</dd>
      {% endfor %}
    </dl>
  </section>
  <section class="stack">
    <h2 class="label">Ergebnis eintragen oder korrigieren</h2>
    <form method="post" action="/back-office/invoices/{{ invoice.id }}" class="card stack">
      <input type="hidden" name="version" value="{{ form.version }}">
      <fieldset class="segments" aria-label="Status">
        {% for status in OUTCOME_STATUSES %}
        <label><input type="radio" name="status" value="{{ labels::get_api_name(status) }}" required {% if form.status.eq(status) %}checked{% endif %}>{{ status.to_label() }}</label>
        {% endfor %}
      </fieldset>
      <label class="for-payment">
        <span class="label">Erstattung</span>
        <input name="reimbursed_eur" value="{{ form.reimbursed_eur }}" inputmode="decimal" autocomplete="off">
        {% if let Some(message) = describe_field_error("reimbursed_eur") %}<span class="field-error">{{ message }}</span>{% endif %}
      </label>
      <label class="for-rejection">
        <span class="label">Grund, sichtbar in der App</span>
        <textarea name="reject_reason" rows="3">{{ form.reject_reason }}</textarea>
        {% if let Some(message) = describe_field_error("reject_reason") %}<span class="field-error">{{ message }}</span>{% endif %}
      </label>
      <p class="caption">24 Stunden nach „Ausgezahlt“ werden die Bilder gelöscht. Eine Korrektur bis dahin verhindert das.</p>
      <button class="button">Speichern</button>
    </form>
  </section>
</div>
{% endblock %}
