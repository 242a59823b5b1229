{% macro render_navigation(current_path) %}
<nav aria-label="Bereiche">
  {% for (path, title) in [
    ("invoices", "Rechnungen"), ("commissions", "Provisionen"), ("flyer-orders", "Flyer"),
    ("advisor-requests", "Beratung"), ("accounts", "Konten"), ("audit-log", "Protokoll"),
  ] %}
  <a href="/back-office/{{ path }}" aria-current="{{ **path == *current_path }}">{{ title }}</a>
  {% endfor %}
</nav>
{% endmacro %}

{# `parameters` is the encoded query string that the links keep. #}
{% macro render_pagination(page, parameters) %}
{% if page.rows.is_empty() %}<p class="card empty">Hier gibt es keine Einträge.</p>{% endif %}
{% if page.index > 0 || page.has_next %}
<nav class="row" aria-label="Seiten">
  {% if page.index > 0 %}
  <a class="button secondary small" href="?{{ parameters }}&page={{ page.index - 1 }}">Zurück</a>
  {% endif %}
  <span class="caption">Seite {{ page.index + 1 }}</span>
  {% if page.has_next %}
  <a class="button secondary small" href="?{{ parameters }}&page={{ page.index + 1 }}">Weiter</a>
  {% endif %}
</nav>
{% endif %}
{% endmacro %}

{% macro render_status(status) %}
<span class="status {{ labels::get_api_name(status) }}">{{ status.to_label() }}</span>
{% endmacro %}
