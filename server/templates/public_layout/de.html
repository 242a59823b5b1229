{% extends "base.html" %}

{% block language %}de{% endblock %}

{% block footer %}
<footer class="legal-links caption">
  <a href="/legal-notice">Impressum</a>
  <a href="/legal-notice#privacy">Datenschutz</a>
</footer>
{% endblock %}
