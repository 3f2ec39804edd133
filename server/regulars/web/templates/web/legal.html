{% extends "web/base.html" %}
{% block robots %}{% endblock %}
{% block body_class %}document{% endblock %}
{% block content %}
  <h1>{{ self.title() }}</h1>
  {% block sections %}{% endblock %}
  <h2>Who we are</h2>
  <p>
    “We” means {{ operator_name or "whoever runs this Regulars server" }}.
    {% if operator_email %}
      Send questions and requests to <a href="mailto:{{ operator_email }}">{{ operator_email }}</a>.
    {% endif %}
  </p>
{% endblock %}
