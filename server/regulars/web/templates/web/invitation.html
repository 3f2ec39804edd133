{% extends "web/landing.html" %}
{% from "web/components.html" import app_button %}
{% block title %}Join {{ group.name }}{% endblock %}
{% block head %}
  <meta property="og:title" content="Join {{ group.name }} on Regulars">
  <meta property="og:description" content="See what’s coming up and answer with one tap.">
{% endblock %}
{% block destination %}
  <section class="card inverse">
    <div>
      <p class="overline">You’re invited to</p>
      <h1>{{ group.name }}</h1>
      <p class="secondary">{{ member_count }} {{ "member" if member_count == 1 else "members" }}</p>
    </div>
    {% if group.description %}<p class="multiline" dir="auto">{{ group.description }}</p>{% endif %}
  </section>
  <section class="card centered">
    <p class="overline">Invite code</p>
    <p class="invite-code">{{ group.invite_code[:4] }}-{{ group.invite_code[4:] }}</p>
  </section>
  {{ app_button("join/" ~ group.invite_code, "Join in the app") }}
{% endblock %}
{% block installation_hint %}No app yet? Install Regulars, choose “Join by code” and enter the code above.{% endblock %}
