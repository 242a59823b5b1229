{% macro render_detail(label, value) %}
{% if let Some(text) = value %}
<p>{{ label }}: {{ text }}</p>
{% endif %}
{% endmacro %}
