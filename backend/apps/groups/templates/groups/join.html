{% extends "groups/base.html" %}
{% block head %}<title>{{ tour.title }} · Karwan</title>{% endblock %}
{% block content %}
  <p>{{ invite.group.leader.name }} invited you to their group</p>
  <h1>{{ tour.title }}</h1>
  <a href="{{ app_url }}">Open in Karwan</a>
  <p>{{ invite.group.invite_code }}</p>
{% endblock %}
