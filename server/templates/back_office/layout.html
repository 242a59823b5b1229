{% extends "back_office/document.html" %}

{% block body %}
<div class="layout">
  <aside>
    <p class="brand"><img src="/assets/logo.svg" alt="" width="32" height="32">Salbei</p>
    {% block navigation %}{% endblock %}
    <form method="post" action="/back-office/sign-out" class="stack">
      <p class="caption">{{ staff.email }}</p>
      <button class="button secondary small">Abmelden</button>
    </form>
  </aside>
  <main class="stack">{% block main %}{% endblock %}</main>
</div>
{% endblock %}
