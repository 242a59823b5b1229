{% extends "public_layout/en.html" %}

{% block title %}Your referral{% endblock %}

{% block content %}
{% if let Some(referral) = referral %}
<h1>Scan your invoice. Get&nbsp;money&nbsp;back.</h1>
<p>
  {% if let Some(practice_name) = referral.practice_name %}<strong>{{ practice_name }}</strong> recommends Salbei.{% endif %}
  The app sends invoices to your supplemental insurer and keeps track of your budget.
</p>
<div class="card">
  <p class="label">Your referral code</p>
  <p class="code">{{ referral.code }}</p>
</div>
<a class="button" href="salbei://r/{{ referral.code }}">Open in the app</a>
<p class="caption">No app yet? Get Salbei from the App Store or Google Play, and enter the code when you sign up.</p>
{% if let Some(commission) = referral.commission_eur %}
<p class="caption">When you add your first contract, your midwife receives a commission of €{{ commission }}.</p>
{% endif %}
{% else %}
<h1>We don’t know this code</h1>
<p>Check the link or ask your practice. You can also use Salbei without a code.</p>
<a class="button" href="salbei://">Open Salbei</a>
{% endif %}
{% endblock %}
