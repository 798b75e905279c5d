{% extends "groups/base.html" %}

{% block head %}
  <title>{{ tour.title }} · Karwan</title>
  <meta property="og:title" content="Join {{ leader_name }} on {{ tour.title }}" />
  <meta property="og:description" content="{{ dates }}. Open the link to join the group on Karwan." />
  <meta property="og:url" content="{{ invite_url }}" />
{% endblock %}

{% block content %}
  <section class="card">
    <p><strong><bdi>{{ leader_name }}</bdi></strong> invites you to</p>
    <h1>{{ tour.title }}</h1>
    <p class="secondary">{{ dates }}<br />{{ invite.member_count }} of {{ invite.capacity }} places taken</p>
    {% if invite.is_full %}
      <p><strong>This group is full.</strong> If the leader added your number, a place is held for you.</p>
    {% endif %}
    <a class="button primary" href="{{ app_url }}">Open in Karwan</a>
  </section>
  <section class="card">
    <h2 class="label">Invite code</h2>
    <p class="code">{{ code|slice:":4" }} {{ code|slice:"4:" }}</p>
    <p class="secondary">New to Karwan? Install the app, then open this link again or enter the code on Home.</p>
  </section>
{% endblock %}
