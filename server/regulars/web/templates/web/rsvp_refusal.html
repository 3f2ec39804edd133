{% extends "web/base.html" %}
{% from "web/components.html" import introduction %}
{% block title %}{{ error.message }}{% endblock %}
{% block content %}
  {# Only a cancellation sets a field error on these two codes. #}
  {% if error.code == "event_closed" and error.field_errors %}
    {{ introduction("x", "This event was cancelled", error.message ~ ", so no answer was saved.") }}
  {% elif error.code == "link_expired" and error.field_errors %}
    {{ introduction("x", "This event was cancelled", error.message ~ ".") }}
  {% elif error.code == "link_expired" %}
    {{ introduction("clock", error.message, "An email’s buttons work once, until the event starts, so nothing was changed. No app? Carry on below.") }}
  {% elif error.code == "account_suspended" %}
    {{ introduction("alert", "Your answer wasn’t saved", error.message) }}
  {% else %}
    {{ introduction("alert", error.field_errors.get("answer", error.message), "Nothing was changed.") }}
  {% endif %}
  {% include "web/change_offer.html" %}
{% endblock %}
