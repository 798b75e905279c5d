<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex" />
    {% block head %}{% endblock %}
    <meta property="og:type" content="website" />
    <meta property="og:site_name" content="Karwan" />
    <meta property="og:image" content="{{ preview_image_url }}" />
    <meta property="og:image:width" content="1200" />
    <meta property="og:image:height" content="630" />
    <link rel="icon" href="{% url 'join-page-asset' 'mark.png' %}" />
    <link rel="stylesheet" href="{% url 'join-page-asset' 'page.css' %}" />
  </head>
  <body>
    <header>
      <img src="{% url 'join-page-asset' 'mark.png' %}" alt="" width="96" height="96" />
      <p class="brand">Karwan</p>
      <p class="label">Golf tours across Pakistan</p>
    </header>
    <main>
      {% block content %}{% endblock %}
      {% if play_store_url %}<a class="button" href="{{ play_store_url }}">Get it on Google Play</a>{% endif %}
      {% if app_store_url %}<a class="button" href="{{ app_store_url }}">Download on the App Store</a>{% endif %}
    </main>
  </body>
</html>
