{% extends "web/base.html" %}
{% block content %}
  {% block destination %}{% endblock %}
  <section class="stores">
    <p class="caption centered">{% block installation_hint %}No app yet? Install Regulars on your phone, then open this link again.{% endblock %}</p>
    {% for name, url in store_urls.items() %}<a class="button" href="{{ url }}">{{ name }}</a>{% endfor %}
  </section>
{% endblock %}
