{% extends "public_layout/de.html" %}
{% import "legal_notice/parts.html" as parts %}

{% block title %}Impressum und Datenschutz{% endblock %}

{% block content %}
<h1>Impressum</h1>
<div class="card">
  <p class="label">Anbieter nach § 5 DDG</p>
  <p><strong>{{ operator.name }}</strong></p>
  <p>{{ operator.address }}</p>
  <p>E-Mail: <a href="mailto:{{ operator.email }}">{{ operator.email }}</a></p>
  {{ parts::render_detail("Telefon", operator.phone) }}
  {{ parts::render_detail("Vertreten durch", operator.representative) }}
  {{ parts::render_detail("Registereintrag", operator.register) }}
  {{ parts::render_detail("USt-IdNr.", operator.vat_id) }}
</div>
<h2 id="privacy">Datenschutz</h2>
<p>Für diese Webseiten ist der oben genannte Anbieter verantwortlich. Sie setzen keine Cookies, enthalten kein Tracking und laden nichts von Dritten.</p>
{{ parts::render_detail("Datenschutzbeauftragte Person", operator.privacy_contact) }}
<p>Unsere Server in Deutschland verarbeiten deine IP-Adresse, solange das nötig ist, um die Seite auszuliefern und Missbrauch abzuwehren. Das ist unser berechtigtes Interesse (Art. 6 Abs. 1 lit. f DSGVO). Das Unternehmen, das die Server betreibt, handelt nur nach unserer Weisung (Art. 28 DSGVO). Wer dir Salbei empfohlen hat, erfährt von deinem Besuch nichts.</p>
<p>Du hast das Recht auf Auskunft, Berichtigung, Löschung, Einschränkung und Datenübertragbarkeit und kannst der Verarbeitung widersprechen (Art. 15 bis 21 DSGVO). Du kannst dich auch bei einer Datenschutzbehörde beschweren (Art. 77 DSGVO).</p>
<p>Wie die App mit deinen Daten umgeht, liest du dort schon vor der Anmeldung unter „Datenschutz“.</p>
{% endblock %}
