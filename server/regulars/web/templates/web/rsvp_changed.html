{% extends "web/base.html" %}
{% from "web/components.html" import introduction, occurrence_card %}
{% block title %}{{ card.title }} has changed{% endblock %}
{% block content %}
  {{ introduction("alert", "This event has changed", "Can you still make it? You’re answering as " ~ display_name ~ ".") }}
  <section class="card">
    <p><span class="overline">Was</span><br><s class="secondary">{{ previous_label }}</s></p>
    <p><span class="overline">Now</span><br><strong>{{ current_label }}</strong></p>
  </section>
  {% call occurrence_card(card) %}
    <form method="post">
      <input type="hidden" name="clientMutationId" value="{{ client_mutation_id }}">
      <input type="hidden" name="confirmedDigest" value="{{ digest }}">
      <button class="button primary large">{{ "Join the waitlist" if card.is_full and not is_on_roster else "I’m in" }}</button>
    </form>
    <a class="button" href="out">I’m out</a>
  {% endcall %}
{% endblock %}
