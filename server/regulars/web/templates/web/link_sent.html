{% extends "web/base.html" %}
{% from "web/components.html" import introduction %}
{% block title %}Check your email{% endblock %}
{% block content %}
  {{ introduction("mail", "Check your email", "Look for our link " ~ ("at " ~ email if email else "in the inbox that this event’s email went to") ~ ", and open it to " ~ ("join" if is_joining else "sign in") ~ ". It works for " ~ lifetime_minutes ~ " minutes.") }}
  <section class="card">
    <p><strong>Nothing there?</strong> <span class="secondary">Look in spam. We send an inbox only a few emails in a row, so after several tries use the latest one, or wait {{ refill_minutes }} minutes and ask again.</span></p>
  </section>
  {% if email %}<a class="button" href="{{ next_path }}">Use another address</a>{% endif %}
{% endblock %}
