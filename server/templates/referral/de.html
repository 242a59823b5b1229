{% extends "public_layout/de.html" %}

{% block title %}Deine Empfehlung{% endblock %}

{% block content %}
{% if let Some(referral) = referral %}
<h1>Rechnung scannen. Geld&nbsp;zurück.</h1>
<p>
  {% if let Some(practice_name) = referral.practice_name %}<strong>{{ practice_name }}</strong> empfiehlt dir Salbei.{% endif %}
  Mit der App reichst du Rechnungen bei deiner Zusatzversicherung ein und behältst dein Budget im Blick.
</p>
<div class="card">
  <p class="label">Dein Empfehlungscode</p>
  <p class="code">{{ referral.code }}</p>
</div>
<a class="button" href="salbei://r/{{ referral.code }}">In der App öffnen</a>
<p class="caption">Du hast die App noch nicht? Lade Salbei im App Store oder bei Google Play und gib den Code bei der Registrierung ein.</p>
{% if let Some(commission) = referral.commission_eur %}
<p class="caption">Wenn du deinen ersten Vertrag einträgst, erhält deine Hebamme {{ commission.format_german() }} Provision.</p>
{% endif %}
{% else %}
<h1>Diesen Code kennen wir nicht</h1>
<p>Prüfe den Link oder frag in deiner Praxis nach. Du kannst Salbei auch ohne Code nutzen.</p>
<a class="button" href="salbei://">Salbei öffnen</a>
{% endif %}
{% endblock %}
