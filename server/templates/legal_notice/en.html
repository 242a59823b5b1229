{% extends "public_layout/en.html" %}
{% import "legal_notice/parts.html" as parts %}

{% block title %}Legal notice and privacy{% endblock %}

{% block content %}
<h1>Legal notice</h1>
<div class="card">
  <p class="label">Provider under § 5 DDG</p>
  <p><strong>{{ operator.name }}</strong></p>
  <p>{{ operator.address }}</p>
  <p>Email: <a href="mailto:{{ operator.email }}">{{ operator.email }}</a></p>
  {{ parts::render_detail("Phone", operator.phone) }}
  {{ parts::render_detail("Represented by", operator.representative) }}
  {{ parts::render_detail("Register entry", operator.register) }}
  {{ parts::render_detail("VAT ID", operator.vat_id) }}
</div>
<h2 id="privacy">Privacy</h2>
<p>The provider named above is responsible for these web pages. They set no cookies, contain no tracking and load nothing from third parties.</p>
{{ parts::render_detail("Data protection officer", operator.privacy_contact) }}
<p>Our servers in Germany process your IP address for as long as it takes to deliver the page and to prevent abuse. That is our legitimate interest (Art. 6(1)(f) GDPR). The company that runs the servers acts only on our instructions (Art. 28 GDPR). Whoever recommended Salbei to you learns nothing of your visit.</p>
<p>You have the right to access, rectification, erasure, restriction and portability of your data, and you can object to the processing (Art. 15 to 21 GDPR). You can also complain to a data protection authority (Art. 77 GDPR).</p>
<p>The app explains how it handles your data under “Privacy”, before you sign in.</p>
{% endblock %}
