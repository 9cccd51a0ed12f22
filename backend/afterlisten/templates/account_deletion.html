{% extends "page.html" %} {% set title = "Delete your account" %} {% set path = "account-deletion" %}
{% block content %}
<p class="summary">Deleting your account takes effect at once and can’t be undone. To keep your history, export it from Settings first.</p>

<h2>In the app</h2>
<ol>
  <li>Open the <strong>Profile</strong> tab, then <strong>Settings</strong>.</li>
  <li>Tap <strong>Delete account</strong> and confirm.</li>
</ol>

<h2>Without the app</h2>
<p>If you can’t sign in, send your handle to <a href="mailto:{{ contact_email }}">{{ contact_email }}</a>. We don’t store email addresses, so we will ask you to show that the account is yours.</p>

<h2>What is deleted</h2>
<ul>
  <li>Your profile and its link to your Google account.</li>
  <li>Your logs, ratings, reviews and favorites. Episode averages no longer count them.</li>
  <li>Your follows, followers, likes, blocks and Listen later list.</li>
  <li>Your imports, and reports made by or about you.</li>
</ul>
<p>Every device is signed out, and your handle becomes available to others.</p>

<h2>What can remain</h2>
<p>Backups made before the deletion remain until they are replaced. Other members’ phones may show a saved copy of your logs until they next refresh.</p>
<p>If you were signed in on another phone, it keeps its unsent logs and drafts until you remove the app from it.</p>
{% endblock %}
