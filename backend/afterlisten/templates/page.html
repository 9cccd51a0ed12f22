<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{{ title }} · Afterlisten</title>
    <style>
      {% include "page.css" %}
    </style>
  </head>
  <body>
    <header>
      <p class="brand">Afterlisten</p>
      <h1>{{ title }}</h1>
      <nav aria-label="Policies">
        {% for href, label in [("terms", "Terms"), ("privacy", "Privacy"), ("account-deletion", "Deletion")] %}
        <a href="{{ href }}" aria-current="{{ 'page' if href == path else 'false' }}">{{ label }}</a>
        {% endfor %}
      </nav>
    </header>
    <main>{% block content %}{% endblock %}</main>
    <footer>Questions? Write to <a href="mailto:{{ contact_email }}">{{ contact_email }}</a>.</footer>
  </body>
</html>
