@font-face {
  font-display: swap;
  font-family: Inter;
  font-weight: 100 900;
  src: url('inter.ttf');
}

:root {
  color-scheme: light dark;
  --background: #f2f2f7;
  --surface: #fdfdfe;
  --surface-elevated: #ebebf0;
  --border: #e0e0e5;
  --text: #0a0a0f;
  --text-secondary: #3c3c4a;
  --text-muted: #666674;
  --success: #137537;
  --warning: #92400e;
  --danger: #b91c1c;
  --info: #1d4ed8;
  --primary: #22c55e;
  --on-primary: #070709;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #070709;
    --surface: #151517;
    --surface-elevated: #28282a;
    --border: #2c2c2e;
    --text: #ffffff;
    --text-secondary: #c8c8d8;
    --text-muted: #9494a6;
    --success: #22c55e;
    --warning: #fbbf24;
    --danger: #f87171;
    --info: #60a5fa;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--background);
  color: var(--text);
  font: 500 1rem/1.375 Inter, system-ui, sans-serif;
  overflow-wrap: break-word;
}

h1 {
  font-size: 2rem;
  font-weight: 800;
  letter-spacing: -0.025em;
  line-height: 1.25;
}

h2 {
  font-size: 1.25rem;
  font-weight: 800;
}

p {
  color: var(--text-secondary);
}

a {
  color: inherit;
}

.narrow {
  display: flex;
  flex-direction: column;
  gap: 16px;
  margin: 0 auto;
  max-width: 430px;
  padding: 48px 16px;
}

.brand {
  align-items: center;
  color: var(--text);
  display: flex;
  font-size: 1.375rem;
  font-weight: 800;
  gap: 12px;
  letter-spacing: -0.02em;
}

.narrow .brand {
  margin-bottom: 32px;
}

.card {
  background: var(--surface);
  border: 1px solid var(--border);
  border-radius: 18px;
  padding: 16px;
}

.caption {
  color: var(--text-muted);
  font-size: 0.8125rem;
}

.label {
  color: var(--text-muted);
  font-size: 0.6875rem;
  font-weight: 600;
  letter-spacing: 0.07em;
  text-transform: uppercase;
}

.code {
  color: var(--text);
  font-size: 2.25rem;
  font-weight: 800;
  letter-spacing: 0.1em;
  user-select: all;
}

.button {
  align-items: center;
  background: var(--primary);
  border: 0;
  border-radius: 16px;
  color: var(--on-primary);
  cursor: pointer;
  display: inline-flex;
  font: inherit;
  font-weight: 800;
  justify-content: center;
  min-height: 53px;
  padding: 0 24px;
  text-decoration: none;
}

.legal-links {
  display: flex;
  gap: 24px;
}

.legal-links a {
  line-height: 44px;
}
