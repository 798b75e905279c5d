{% extends "groups/base.html" %}
{% block head %}<title>Karwan</title>{% endblock %}
{% block content %}<h1>{{ error.message }}</h1>{% endblock %}
