{% macro hidden_field(name, value) %}<input type="hidden" name="{{ name }}" value="{{ value }}">{% endmacro %}

{% macro csrf_field() %}{{ hidden_field("csrf_token", csrf_token()) }}{% endmacro %}

{# Further keyword arguments become attributes of the input. #}
{% macro text_field(name, label, value, error) %}
  <label class="field">
    <span class="overline">{{ label }}</span>
    <input name="{{ name }}" value="{{ value }}" required{{ kwargs | xmlattr }}
      {% if error %}aria-invalid="true" aria-describedby="{{ name }}-error"{% endif %}>
  </label>
  {% if error %}<p id="{{ name }}-error" class="field-error" role="alert">{{ error }}</p>{% endif %}
{% endmacro %}

{% macro name_field(value, error) %}
  {{ text_field("displayName", "Your name", value, error, autocomplete="name", autocapitalize="words", dir="auto") }}
{% endmacro %}

{% macro email_field(value, error) %}
  {{ text_field("email", "Email", value, error, inputmode="email", autocomplete="email", autocapitalize="none", spellcheck="false") }}
{% endmacro %}

{% macro legal_links() -%}
  the <a href="{{ url_for('web.legal.show_terms') }}">terms</a> and <a href="{{ url_for('web.legal.show_privacy_policy') }}">privacy policy</a>
{%- endmacro %}
