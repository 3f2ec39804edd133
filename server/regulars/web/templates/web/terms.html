{% extends "web/legal.html" %}
{% block title %}Terms of use{% endblock %}
{% block sections %}
  <p class="secondary">Regulars helps groups that meet regularly see who is coming. By using it you agree to these terms. The <a href="{{ url_for('.show_privacy_policy') }}">privacy policy</a> says what we store.</p>

  <h2>Your account</h2>
  <p>Use an email address that is yours, and keep your password and the links we send you to yourself. You can <a href="{{ url_for('web.account_deletion.show_request_form') }}">delete your account</a> at any time.</p>

  <h2>Groups and events</h2>
  <p>Members organise their own events; we don’t run or check them. A group’s admins can remove members and messages, record attendance, answer on a member’s behalf and delete the group.</p>

  <h2>What you post</h2>
  <p>Your messages and photos stay yours. You allow us to store them and show them to your group. Abusive, hateful, sexually explicit or unlawful content isn’t tolerated, and neither is harassment or spam. Press and hold a message to report it or block its sender. We may remove content and suspend accounts that break these rules.</p>

  <h2>Premium</h2>
  <ul>
    <li>One group is free. Premium adds unlimited groups, push notifications for RSVPs and reminders, a profile photo and the calendar feed.</li>
    <li>Your app store takes the payment, at the price shown in the app, and handles refunds.</li>
    <li>The monthly and yearly plans renew until you cancel in your store account, at least 24 hours before renewal. Deleting the app or your account doesn’t cancel them.</li>
    <li>The lifetime plan is paid once and lasts as long as the service does.</li>
    <li>A purchase belongs to one Regulars account, on any number of devices.</li>
    <li>When Premium ends, the group you joined first works as before. Your other groups become read-only and your calendar feed empties. Nothing is deleted.</li>
  </ul>

  <h2>Availability</h2>
  <p>Notifications can be late or fail to arrive, and the service can be interrupted. Don’t rely on it, or on a shared location, in an emergency. Nothing here limits the rights that the law gives you as a consumer.</p>
{% endblock %}
