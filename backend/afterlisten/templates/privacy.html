{% extends "page.html" %} {% set title = "Privacy" %} {% set path = "privacy" %}
{% block content %}
<p class="summary">Your profile and logs are visible to everyone signed in to Afterlisten. There are no ads or analytics, and we don’t sell your data.</p>

<h2>What other members see</h2>
<ul>
  <li><strong>Your profile:</strong> handle, name, bio and the date you joined.</li>
  <li><strong>Your logs:</strong> episodes, dates, ratings, reviews, favorites and the stats made from them. This includes imported logs.</li>
  <li><strong>Follows:</strong> who you follow and who follows you.</li>
  <li><strong>Likes:</strong> a review’s author sees that you liked it. Others see a count.</li>
</ul>
<p>Blocking someone hides you from each other.</p>

<h2>What we store privately</h2>
<ul>
  <li><strong>Sign-in:</strong> your Google account’s ID number, and when each device signed in and was last used. We don’t store your email address, Google name or photo.</li>
  <li><strong>Your lists:</strong> Listen later, the people you block, and how far you have read your activity.</li>
  <li><strong>Recent changes:</strong> which logs each device last saved or deleted, and when, so that a delayed change can’t undo a newer one. Signing out clears this.</li>
  <li><strong>Reports:</strong> who reported whom, why, and a copy of the reported text, until we close the report. The reported member isn’t told who sent it. We also record when an account is suspended.</li>
  <li><strong>Server logs:</strong> when the server starts and stops, and the time and kind of each error. They don’t include your IP address, your searches or anything you write.</li>
</ul>

<h2>Imports</h2>
<p>From a file you upload we take podcast and episode details, when and how long you listened, and any ratings, reviews and favorites. We don’t keep the file or anything else in it, such as music history or IP addresses.</p>
<p>No other member sees any of it until you confirm. Podcasts you untick are deleted then, and an import left unfinished for 7 days is deleted too, apart from the logs it has made. A private summary, with the titles we couldn’t match, stays until you undo the import.</p>

<h2>Other services</h2>
<ul>
  <li><strong>Google</strong> handles sign-in, so it knows that you use Afterlisten.</li>
  <li><strong>Podcast Index</strong> receives your podcast and episode searches, and look-ups of podcasts that you open, log or import. Our server sends them without your name or IP address. Private feed addresses are never sent.</li>
  <li><strong>Podcast publishers</strong> host their own artwork. Your phone loads it from their servers, which see your IP address and the image requested.</li>
</ul>

<h2>On your phone</h2>
<p>The app keeps your sign-in, recently viewed content, drafts and unsent logs so that it works offline. Signing out clears them.</p>

<h2>Your choices</h2>
<p>You can edit or delete any log, export your data from Settings, or <a href="account-deletion">delete your account</a>. Until then we keep your data so that your history is there when you come back.</p>
{% endblock %}
