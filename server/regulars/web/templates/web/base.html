{% from "web/components.html" import notice -%}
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
    <link rel="stylesheet" href="{{ url_for('web.static', filename='lists.css') }}">
    <link rel="stylesheet" href="{{ url_for('web.static', filename='controls.css') }}">
    {% block head %}{% endblock %}
  </head>
  <body class="{% block body_class %}{% endblock %}">
    <header class="brand">
      <img src="{{ url_for('web.static', filename='mark.svg') }}" alt="" width="36" height="36">
      Regulars
      {% if user %}
        <a class="avatar own" href="{{ url_for('web.account.show_account') }}" aria-label="Your account">{{ user.display_name | format_initials }}</a>
      {% endif %}
    </header>
    <main>
      {% for tone, message in get_flashed_messages(with_categories=true) %}{{ notice(message, tone) }}{% endfor %}
      {% block content %}{% endblock %}
    </main>
  </body>
</html>
