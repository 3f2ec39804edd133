{% extends "web/base.html" %}
{% from "web/components.html" import app_button, app_offer, introduction, invitation_card, notice, store_links %}
{% from "web/forms.html" import csrf_field, legal_links, name_field %}
{% block title %}{{ "Join " ~ invitation.group_name if invitation else "Sign in" }}{% endblock %}
{% block content %}
  {% set app_path = "sign-in-link/" ~ token | urlencode %}
  {% set is_for_app = link.next_path is none %}
  {% set display_name = link_user.display_name if link_user else link.display_name %}
  {% if invitation %}
    {{ invitation_card(invitation, "One more tap to join") }}
  {% else %}
    {{ introduction("log-in", "Finish signing in", "This link signs you in as " ~ link.email ~ ".") }}
  {% endif %}
  {% if is_for_app %}{{ app_button(app_path) }}{% endif %}
  <form class="card" method="post">
    {{ csrf_field() }}
    {% if current_user and current_user != link_user %}
      {{ notice("Continuing here signs " ~ current_user.email ~ " out of this browser.") }}
    {% endif %}
    {% if link_user and not link_user.is_email_verified and current_user != link_user %}
      {{ notice("This address wasn’t confirmed yet, so continuing here removes its password and signs out its other devices.") }}
    {% endif %}
    {% if not display_name %}
      <p class="secondary">This address has no account yet. If you’re already in a group, you joined with another one.</p>
      {{ name_field(form.displayName, errors.displayName) }}
    {% elif invitation %}
      <p>You’re joining as <strong>{{ display_name }}</strong><br><span class="secondary">{{ link.email }}</span></p>
    {% endif %}
    <button class="button {{ 'primary' if not is_for_app }}">
      {% if invitation %}Confirm and join{% elif is_for_app %}Continue in this browser{% else %}Continue{% endif %}
    </button>
    <p class="caption centered">
      You stay signed in on this browser.{% if not link_user %} By continuing you accept {{ legal_links() }}.{% endif %}
    </p>
  </form>
  {% if is_for_app %}{{ store_links() }}{% elif not invitation %}{{ app_offer(app_path, "Sign in there instead") }}{% endif %}
{% endblock %}
