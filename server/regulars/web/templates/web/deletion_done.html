{% extends "web/base.html" %}
{% from "web/components.html" import introduction %}
{% block title %}Your account was deleted{% endblock %}
{% block content %}
  {{ introduction("check", "Your account was deleted", "Your data is erased and every device is signed out. If you pay for Premium, remember to cancel it in your store account.") }}
{% endblock %}
