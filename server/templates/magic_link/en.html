{% extends "public_layout/en.html" %}

{% block title %}Sign in{% endblock %}

{% block content %}
{% if let Some(token) = token %}
<h1>Continue in the app</h1>
<p>Open Salbei to finish signing in.</p>
<a class="button" href="salbei://auth/magic?token={{ token|urlencode_strict }}">Sign in with the app</a>
<p class="caption">Is Salbei on another device? Enter the six-digit code from the email there.</p>
{% else %}
<h1>This link is incomplete</h1>
<p>Enter the six-digit code from the email in the app instead.</p>
{% endif %}
{% endblock %}
