{% from "web/components.html" import icon %}
{% from "web/forms.html" import csrf_field, hidden_field %}
{% set rsvp = occurrence.my_rsvp %}
{% set is_in = rsvp and rsvp.answer == "in" %}
{% set is_out = rsvp and rsvp.answer == "out" %}
{% set position = rsvp and rsvp.waitlist_position %}

{% macro answer_button(answer, label, is_selected) %}
  <button name="answer" value="{{ answer }}" aria-pressed="{{ is_selected | string | lower }}"
    class="button {{ 'selected' if is_selected else 'primary' if answer == 'in' and not rsvp }}">
    {% if is_selected %}{{ icon("x" if answer == "out" else "clock" if position else "check") }}{% endif %}{{ label }}
  </button>
{% endmacro %}

{% if not is_accepting_rsvps %}
  <p class="secondary">
    {{ "This event is over." if card.status == "completed" else "Answers closed at the start." }}
    {% if position %}You were on the waitlist.{% elif rsvp and rsvp.is_automatic %}You were {{ rsvp.answer }} automatically.{% elif rsvp %}You said {{ rsvp.answer | capitalize }}.{% endif %}
  </p>
{% elif occurrence.is_read_only %}
  {% if rsvp %}<p><strong>{{ "You’re number " ~ position ~ " on the waitlist" if position else "You’re " ~ rsvp.answer }}</strong></p>{% endif %}
  <p class="secondary">
    The free plan includes one group, so you can’t answer In here{{ ", and the waitlist skips you," if position }}
    until you have Premium or leave your other groups.
  </p>
  {% if is_in %}
    <form method="post">
      {{ csrf_field() }}
      <button class="button" name="answer" value="out">{{ "Leave the waitlist" if position else "Give up my spot" }}</button>
    </form>
  {% endif %}
{% else %}
  {% if position %}{% set in_label = "Waitlist #" ~ position %}
  {% elif is_in %}{% set in_label = "You’re in" %}
  {% else %}{% set in_label = "Join the waitlist" if card.is_full else "I’m in" %}{% endif %}
  <form class="answers" method="post">
    {{ csrf_field() }}
    {{ hidden_field("shownDigest", shown_digest) }}
    {{ answer_button("out", "You’re out" if is_out else "Out", is_out is true) }}
    {{ answer_button("in", in_label, is_in is true) }}
  </form>
  {% if position %}
    <p class="caption">
      {% if rsvp.guests %}Your party needs {{ rsvp.guests + 1 }} spots together, so a smaller one may go first.
      {% else %}If a spot opens up, you move up automatically.{% endif %}
    </p>
  {% endif %}
  {% if rsvp and rsvp.is_answered_by_admin %}<p class="caption">{{ rsvp.admin_name or "An admin" }} answered for you.</p>{% endif %}
  {% if rsvp and rsvp.is_automatic and not position %}<p class="caption">{{ "You’re in automatically, from your usual answer." if is_in else "You’re out automatically, because you’re away." }}</p>{% endif %}
  {% if is_in and (occurrence.guest_limit or rsvp.guests) %}
    <form class="row" method="post">
      {{ csrf_field() }}
      {{ hidden_field("shownDigest", shown_digest) }}
      {{ hidden_field("answer", "in") }}
      <p>Guests
        {%- if rsvp.guests >= occurrence.guest_limit %}<br><span class="caption">{{ "Up to %d each" % occurrence.guest_limit if occurrence.guest_limit else "No new guests" }}</span>
        {%- elif card.is_full and not position %}<br><span class="caption">No more spots left</span>{% endif -%}
      </p>
      <div class="stepper">
        <button class="button" name="guests" value="{{ rsvp.guests - 1 }}" aria-label="Remove a guest" {{ "disabled" if rsvp.guests == 0 }}>{{ icon("minus") }}</button>
        <output aria-label="Guests">{{ rsvp.guests }}</output>
        <button class="button" name="guests" value="{{ rsvp.guests + 1 }}" aria-label="Add a guest" {{ "disabled" if rsvp.guests >= max_guests }}>{{ icon("plus") }}</button>
      </div>
    </form>
  {% endif %}
{% endif %}
