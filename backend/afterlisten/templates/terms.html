{% extends "page.html" %} {% set title = "Terms of use" %} {% set path = "terms" %}
{% block content %}
<p class="summary">Afterlisten is a place to log, rate and review podcast episodes. By using it you agree to these terms. There is no tolerance for abusive people or objectionable content.</p>

<h2>Your account</h2>
<p>You sign in with Google and must be at least 13, or older where local law requires it. You are responsible for what is posted from your account, and you can <a href="account-deletion">delete it</a> at any time.</p>

<h2>What you write</h2>
<p>Your reviews stay yours. You let us store your profile and logs and show them to other members until you delete them.</p>

<h2>Community rules</h2>
<ul>
  <li>No harassment, threats or hate.</li>
  <li>No sexually explicit or illegal content.</li>
  <li>No spam, fake ratings or automated collection of members’ data.</li>
  <li>Don’t pretend to be someone else or share their private details.</li>
  <li>Mark a review that gives the story away as a spoiler.</li>
</ul>

<h2>Reports and moderation</h2>
<p>You can block any member, and report a review or a profile from its menu. We may remove a review or suspend an account that breaks these rules. If you think we got it wrong, write to us.</p>

<h2>The service</h2>
<p>Podcast details come from Podcast Index. Titles, descriptions and artwork belong to their publishers. Afterlisten is provided as it is, and may change or be unavailable at times. You can export your data from Settings whenever you like.</p>
{% endblock %}
