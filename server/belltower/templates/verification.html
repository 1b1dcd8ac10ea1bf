{%- set refusals = {
  "not_found": (
    "No valid certificate",
    "The school has withdrawn this certificate, or the code is wrong. Scan the QR code again, or ask the school.",
  ),
  "feature_disabled": (
    "Verification is turned off",
    "This school has turned certificates off. Ask the school to confirm this one.",
  ),
  "rate_limited": ("Too many checks", "Wait a minute, then reload this page."),
} -%}
{%- set heading, explanation = (
  "Certificate verified",
  "The school issued this certificate. Check that these details match it.",
) if certificate else refusals[error_code] -%}
<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>{{ heading }} · Belltower</title>
    <style nonce="{{ style_nonce }}">
      {% include "verification.css" %}
    </style>
  </head>
  <body>
    <main>
      <header class="{{ 'verified' if certificate else 'refused' }}">
        <svg class="status" viewBox="0 0 56 56" aria-hidden="true">
          <circle cx="28" cy="28" r="28" />
          <path d="{{ 'M17 29l8 8 14-16' if certificate else 'M28 16v15m0 9v.01' }}" />
        </svg>
        <h1>{{ heading }}</h1>
        <p>{{ explanation }}</p>
      </header>
      {%- if certificate %}
      <dl>
        <dt>Presented to</dt>
        <dd class="holder"><bdi>{{ certificate.holder_short_name }}</bdi></dd>
        <dt>Award</dt>
        <dd>Certificate of {{ certificate.certificate_type }}</dd>
        <dt>Event</dt>
        <dd><bdi>{{ certificate.event_title }}</bdi></dd>
        <dt>Date</dt>
        <dd>{{ certificate.event_date }}</dd>
        <dt>School</dt>
        <dd><bdi>{{ certificate.school_name }}</bdi></dd>
        <dt>Code</dt>
        <dd><code>{{ certificate.verify_code }}</code></dd>
      </dl>
      {%- endif %}
    </main>
    <footer>
      <svg viewBox="0 0 96 96" aria-hidden="true">
        <path d="M48 3c4 12 14 21 28 26a2.5 2.5 0 0 1-1 5H21a2.5 2.5 0 0 1-1-5C34 24 44 15 48 3z" />
        <path d="M24 37.5h48V83h-7.5V59.5a16.5 16.5 0 0 0-33 0V83H24z" />
        <path d="M48 49a2 2 0 0 1 2 2v.6c4.4.9 7 4.6 7 9.4 0 5 1 7 3 9.2.8.9.2 2.3-1 2.3H37c-1.2 0-1.8-1.4-1-2.3 2-2.2 3-4.2 3-9.2 0-4.8 2.6-8.5 7-9.4V51a2 2 0 0 1 2-2z" />
        <path d="M44 74.5h8a4 4 0 0 1-8 0zM21 86.5h54a3 3 0 0 1 0 6H21a3 3 0 0 1 0-6z" />
      </svg>
      Belltower
    </footer>
  </body>
</html>
