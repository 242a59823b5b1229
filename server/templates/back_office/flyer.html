{% extends "back_office/document.html" %}

{% block title %}Flyer{% endblock %}

{% block body %}
<main class="flyer">
  <p>Drucke diese Seite im Format A5 oder <a href="{{ practice_id }}/flyer.svg" download>lade die Druckdatei herunter</a>.</p>
  <img src="{{ practice_id }}/flyer.svg" alt="Flyer">
</main>
{% endblock %}
