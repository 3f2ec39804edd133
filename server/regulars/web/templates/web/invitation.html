{% extends "web/base.html" %}
{% from "web/components.html" import app_offer, invitation_card, notice %}
{% from "web/forms.html" import csrf_field, email_field, legal_links, name_field %}
{% block title %}Join {{ invitation.group_name }}{% endblock %}
{% block head %}
  <meta property="og:title" content="Join {{ invitation.group_name }} on Regulars">
  <meta property="og:description" content="See what’s coming up and answer with one tap.">
  {% if invitation.picture.photo %}<meta property="og:image" content="{{ invitation.picture.photo.url }}">{% endif %}
{% endblock %}
{% block content %}
  {{ invitation_card(invitation, invitation.inviter_name ~ " invites you to" if invitation.inviter_name else "You’re invited to") }}
  {% if not user %}
    <form class="card" method="post">
      {{ csrf_field() }}
      {{ name_field(form.displayName, errors.displayName) }}
      {{ email_field(form.email, errors.email) }}
      <button class="button primary">Join the group</button>
      <p class="caption centered">No app or password needed. By joining you accept {{ legal_links() }}.</p>
    </form>
  {% elif not refusal %}
    <form class="card" method="post">
      {{ csrf_field() }}
      <button class="button primary">Join the group</button>
      <p class="caption centered">You’re joining as {{ user.display_name }}, {{ user.email }}.</p>
    </form>
  {% elif refusal.code == "premium_required" %}
    {% include "web/group_limit.html" %}
  {% else %}
    {{ notice(refusal.message) }}
  {% endif %}
  {{ app_offer("join/" ~ invitation.invite_code, "Open it, or enter " ~ invitation.invite_code[:4] ~ "-" ~ invitation.invite_code[4:]) }}
{% endblock %}
