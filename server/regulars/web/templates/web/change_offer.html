{% from "web/components.html" import app_offer %}
{% from "web/forms.html" import csrf_field %}
{% if not offer %}
  <a class="button primary" href="{{ url_for('web.account.show_account') }}">Go to your events</a>
  {{ app_offer("", "Open it") }}
{% elif not offer.is_accepting_rsvps %}
  <a class="button primary" href="{{ url_for('web.occurrences.show_occurrence', occurrence_id=offer.occurrence_id) }}">Open the event</a>
  {{ app_offer("events/" ~ offer.occurrence_id, "Open this event there") }}
{% else %}
  <form class="card" method="post" action="{{ url_for('web.answer_changes.submit_answer_change', token=offer.token) }}">
    {{ csrf_field() }}
    <h2>Plans changed?</h2>
    {% if offer.other_answer %}
      <button class="button" name="answer" value="{{ offer.other_answer }}">Change to {{ offer.other_answer | capitalize }}</button>
    {% endif %}
    {% if offer.is_signed_in %}
      <a class="button {{ 'primary' if not offer.other_answer }}" href="{{ url_for('web.occurrences.show_occurrence', occurrence_id=offer.occurrence_id) }}">Open the event</a>
    {% else %}
      <button class="button {{ 'primary' if not offer.other_answer }}">Email me a sign-in link</button>
    {% endif %}
    <p class="caption centered">The event’s page has your answer, your guests and who’s in. No app needed.</p>
  </form>
  {{ app_offer("events/" ~ offer.occurrence_id, "Open this event there") }}
{% endif %}
