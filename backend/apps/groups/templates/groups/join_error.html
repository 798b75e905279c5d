{% extends "groups/base.html" %}

{% block head %}
  <title>Karwan</title>
  <meta property="og:title" content="Karwan: golf tours across Pakistan" />
{% endblock %}

{% block content %}
  <section class="card">
    {% if error.code == "invite_invalid" %}
      <h1>{{ error.message }}</h1>
      <p class="secondary">
        The code was reset, the group has ended or registration has closed. Ask the leader for a new link.
      </p>
    {% else %}
      <h1>Please wait a little</h1>
      <p class="secondary">{{ error.message }}</p>
    {% endif %}
  </section>
{% endblock %}
