:root {
  color-scheme: light dark;
  --page: #ffffff;
  --panel: #f4f4f5;
  --divider: #e4e4e7;
  --text-primary: #18181b;
  --text-secondary: #52525b;
  --accent-fill: #10b981;
  --accent-label: #06110d;
  --accent-tint: #10b98125;
  --accent-text: #0a7350;
}

@media (prefers-color-scheme: dark) {
  :root {
    --page: #081014;
    --panel: #0d171c;
    --divider: #1d2b32;
    --text-primary: #f3fbfa;
    --text-secondary: #a2b4b8;
    --accent-text: #10b981;
  }
}

body {
  max-width: 40rem;
  margin: 0 auto;
  padding: 32px 16px;
  background: var(--page);
  color: var(--text-secondary);
  font-family: Inter, system-ui, sans-serif;
  line-height: 1.5;
  overflow-wrap: break-word;
}

h1,
h2,
strong {
  color: var(--text-primary);
}

h1 {
  margin: 4px 0 16px;
  font-size: 2rem;
  font-weight: 800;
  line-height: 1.2;
  letter-spacing: -0.02em;
}

h2 {
  margin: 32px 0 8px;
  font-size: 1.25rem;
  font-weight: 800;
}

strong {
  font-weight: 600;
}

a {
  color: var(--accent-text);
  font-weight: 600;
  text-underline-offset: 3px;
}

p,
li {
  margin: 8px 0;
}

ul,
ol {
  margin: 0;
  padding-left: 24px;
}

li::marker {
  color: var(--accent-text);
  font-weight: 700;
}

.brand {
  margin: 0;
  color: var(--accent-text);
  font-size: 0.75rem;
  font-weight: 700;
  letter-spacing: 0.08em;
  text-transform: uppercase;
}

nav {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

nav a {
  display: flex;
  align-items: center;
  min-height: 44px;
  padding: 0 16px;
  border: 1px solid var(--divider);
  border-radius: 999px;
  background: var(--panel);
  color: var(--text-secondary);
  font-size: 0.875rem;
  text-decoration: none;
}

nav a[aria-current='page'] {
  border-color: var(--accent-fill);
  background: var(--accent-fill);
  color: var(--accent-label);
}

.summary {
  margin: 24px 0 0;
  padding: 16px;
  border-radius: 14px;
  background: var(--accent-tint);
  color: var(--text-primary);
}

footer {
  margin-top: 32px;
  padding-top: 16px;
  border-top: 1px solid var(--divider);
  font-size: 0.875rem;
}
