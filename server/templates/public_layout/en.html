{% extends "base.html" %}

{% block language %}en{% endblock %}

{% block footer %}
<footer class="legal-links caption">
  <a href="/legal-notice">Legal notice</a>
  <a href="/legal-notice#privacy">Privacy</a>
</footer>
{% endblock %}
