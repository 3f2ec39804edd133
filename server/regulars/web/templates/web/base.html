<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="color-scheme" content="light dark">
    {% block robots %}<meta name="robots" content="noindex">{% endblock %}
    <title>{% block title %}{% endblock %} · Regulars</title>
    <link rel="icon" href="{{ url_for('web.static', filename='mark.svg') }}">
    <link rel="stylesheet" href="{{ url_for('web.static', filename='styles.css') }}">
    <link rel="stylesheet" href="{{ url_for('web.static', filename='cards.css') }}">
    {% block head %}{% endblock %}
  </head>
  <body class="{% block body_class %}{% endblock %}">
    <header class="brand">
      <img src="{{ url_for('web.static', filename='mark.svg') }}" alt="" width="36" height="36">
      Regulars
    </header>
    <main>{% block content %}{% endblock %}</main>
  </body>
</html>
