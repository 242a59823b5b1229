{% extends "public_layout/de.html" %}

{% block title %}Anmelden{% endblock %}

{% block content %}
{% if let Some(token) = token %}
<h1>Weiter geht’s in der App</h1>
<p>Öffne Salbei, um deine Anmeldung abzuschließen.</p>
<a class="button" href="salbei://auth/magic?token={{ token|urlencode_strict }}">In der App anmelden</a>
<p class="caption">Salbei ist auf einem anderen Gerät? Gib dort den sechsstelligen Code aus der E-Mail ein.</p>
{% else %}
<h1>Dieser Link ist unvollständig</h1>
<p>Gib stattdessen in der App den sechsstelligen Code aus der E-Mail ein.</p>
{% endif %}
{% endblock %}
