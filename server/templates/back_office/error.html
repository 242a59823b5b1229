{% extends "back_office/document.html" %}

{% block title %}Nicht möglich{% endblock %}

{% block content %}
<h1>Nicht möglich</h1>
<p class="banner danger" role="alert">{{ message }}</p>
<a class="button" href="/back-office">Zur Übersicht</a>
{% endblock %}
