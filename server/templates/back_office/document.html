{% extends "base.html" %}

{% block head %}
    <link rel="stylesheet" href="/back-office/style.css">
{% endblock %}
