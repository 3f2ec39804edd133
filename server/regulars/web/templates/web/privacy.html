{% extends "web/legal.html" %}
{% block title %}Privacy policy{% endblock %}
{% block sections %}
  <p class="secondary">Regulars stores only what it needs to run your groups. It has no advertising, analytics or tracking, and we don’t sell your data.</p>

  <h2>What we store</h2>
  <ul>
    <li><strong>Account:</strong> your email address and whether it is confirmed, a new address until you confirm it, your name, a hash of your password, your theme, your phone’s language, region and 12- or 24-hour setting, with which we write dates to you, your profile photo if you add one, when you signed up, and your signed-in sessions, in the app or a browser, and their open connections. When you ask for a link to join or sign in, we keep the address, the name you typed and the page it leads to until the link is used or has expired.</li>
    <li><strong>Groups:</strong> the groups you created, belong to or were removed from, with your role and the date you joined, the number after your name if someone in the group had it first, and the events that admins set up. A group’s emoji or photo belongs to the group: we don’t record who chose it, and it stays until an admin replaces it or the group is deleted.</li>
    <li><strong>Invitations:</strong> when an admin invites you by email, your address, the name they entered, who invited you and when. We erase your name and address when you join, when the invitation is withdrawn or you decline it, or after {{ invitation_lifetime_days }} days; a hash of a withdrawn address stays until then, to limit repeats. If you stop invitations with the link in one, we keep a hash of your address so that we send no more. We don’t keep the list or file that an admin adds people from.</li>
    <li><strong>Name-only members:</strong> a name that an admin added, with the answers and attendance that admins record for it, until the group is deleted. If that’s you, ask an admin for your personal link: it moves the record to an account of yours, which you can export or delete.</li>
    <li><strong>Answers:</strong> In or Out, with your guests, note and waitlist position; the attendance that admins record for you and your guests; and a flag for repeated no-shows that follows from it.</li>
    <li><strong>Usual answers and away dates:</strong> your usual answer for each recurring event, and the dates you are away, with who entered them. Away dates are deleted a few days after they end.</li>
    <li><strong>Costs:</strong> in a group that shares costs, your share of each event, the payments you report, and the payments, corrections and notes that admins record, with who recorded them. They stay when you leave the group. If you delete your account, the amounts stay in the group’s book, without your name or the notes, so that nobody else’s balance changes. No money passes through Regulars.</li>
    <li><strong>Teams:</strong> the team that you and your guests are in at an event, and the level from 1 to 5 that admins may give you to balance teams. The level is deleted when you leave the group.</li>
    <li><strong>Chat:</strong> your messages, photos, GIFs, reactions, polls and votes, the line that says that you joined, how far you have read, the latest announcement that you have seen, the messages you report and the people you block. Photos are stored without their metadata, such as where they were taken.</li>
    <li><strong>Reports:</strong> a copy of each reported message, with its photo, its group’s name and its sender’s name and email address. We keep it for {{ report_retention_days }} days after the last report, even if the message, the account or the group is deleted. If we suspend an account, we keep a hash of its email address until we lift the suspension.</li>
    <li><strong>Location:</strong> only your latest position, and only while you share it with the app open, from 30 minutes before an event until its end. It is deleted when you stop sharing, answer Out or sign out, after 15 minutes without an update, and when the event ends or is cancelled.</li>
    <li><strong>Notifications:</strong> your preferences, the groups you muted, which changes to upcoming events you made or have seen, your device’s push token and platform, a record of the last three weeks’ notifications, and hashes of the codes and links we send you.</li>
    <li><strong>Premium:</strong> your plan, the store’s purchase number and receipt, with which we check for renewals and refunds, when Premium ends, and your calendar link. We never see your payment details.</li>
    <li><strong>Retries:</strong> for a day, an encrypted copy of our reply when you create something, so that trying again doesn’t create it twice. Only your app has the key.</li>
    <li><strong>Abuse prevention:</strong> counts of recent attempts for your IP address and account, and of recent emails to a hash of your address. They expire by themselves, also after you delete your account.</li>
  </ul>
  <p>The app keeps a copy of your groups on your phone so that it works offline, and clears it when you sign out. This site sets two cookies, each for up to a year and neither for tracking: one protects its forms and keeps you signed in, and one, after you answer from an email, makes later answers a single tap.</p>

  <h2>Who sees it</h2>
  <ul>
    <li>Members of your groups see your name, photo, role, answers, messages and any location you share. They never see your email address.</li>
    <li>Members see what you vote for in a poll. Admins see whether you have seen the pinned announcement: that is, whether you read the chat that far, opened it in the app or pressed “I’ve seen this”. Our emails have no tracking pixels. Anyone to whom you forward a poll’s or an announcement’s email can vote or confirm as you.</li>
    <li>Anyone who has a group’s invite link or an invitation sees its name, emoji or photo, description, schedule and size, and the name of one admin. A group’s emails load its photo from our server, at an address that is the same for everyone, so it doesn’t tell us who opened one.</li>
    <li>Admins also see your attendance, the no-show flag, whether notifications can reach you, and reported messages. They can export the member list, which has no email addresses.</li>
    <li>Admins see your away dates, and whether you chose Only if needed. Once an event has opened, other members see that your answer is automatic, or that you are away.</li>
    <li>Only you and the group’s admins see your balance and its entries. Admins can export them.</li>
    <li>Members see an event’s teams once an admin publishes them. Only admins see levels; yours is also in the copy of your data.</li>
    <li>Admins see the addresses that their group has invited, until those people join. When an admin enters an address that a member of their group uses, we say that it’s already in the group, but not whose it is. We never tell them about other accounts.</li>
    <li>Anyone who has your calendar link can see your groups’ events, and which ones you are out of or waiting for. You can replace the link in Settings.</li>
    <li>We read messages that are reported to us. Nobody in the group sees who reported one.</li>
    <li>Notifications pass through our email provider and your phone’s push service. Maps come from Apple or Google, and your app store handles payments.</li>
  </ul>

  <h2>Your choices</h2>
  <ul>
    <li><strong>Get a copy:</strong> choose Export my data in the app’s Settings or on <a href="{{ url_for('web.account.show_account') }}">your account page</a>.</li>
    <li><strong>Correct it:</strong> change your name, email address, photo and notifications in Settings. Your account page has your name and email settings too.</li>
    <li><strong>Delete it:</strong> we keep your data until you delete your account, in Settings or <a href="{{ url_for('web.account_deletion.show_request_form') }}">on this site</a>. It is then erased at once, apart from what we keep under Costs and Reports above. Reports that you made stay, without your name. Groups and events that you set up stay with their other members, without your name.</li>
  </ul>
{% endblock %}
