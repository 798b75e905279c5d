/* The colours are the app's theme tokens. Both fonts are under the SIL Open Font License 1.1. */
@font-face {
  font-family: Fraunces;
  font-weight: 600;
  font-display: swap;
  src: url('fraunces-600.woff2');
}
@font-face {
  font-family: Nunito;
  font-weight: 400;
  font-display: swap;
  src: url('nunito-400.woff2');
}
@font-face {
  font-family: Nunito;
  font-weight: 700;
  font-display: swap;
  src: url('nunito-700.woff2');
}

:root {
  color-scheme: dark light;
  --background: #000000;
  --card: #101014;
  --glow: #2a220e;
  --border: #2a2821;
  --primary: #d4a93f;
  --on-primary: #000000;
  --accent: #d4a93f;
  --accent-border: #6e5820;
  --text: #ebe9df;
  --text-muted: #a5a294;
}
@media (prefers-color-scheme: light) {
  :root {
    --background: #f7f4ec;
    --card: #ffffff;
    --glow: #f6ebca;
    --border: #ddd6c3;
    --accent: #7a5a0c;
    --accent-border: #b8963f;
    --text: #1c1a14;
    --text-muted: #5f5c50;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}
body {
  min-height: 100vh;
  padding: 32px 20px;
  background: radial-gradient(circle at 50% 70px, var(--glow), var(--background) 240px);
  color: var(--text);
  font: 1rem/1.45 Nunito, system-ui, sans-serif;
  text-align: center;
  overflow-wrap: anywhere;
}
header,
main,
.card {
  display: flex;
  flex-direction: column;
  gap: 12px;
  max-width: 420px;
  margin-inline: auto;
}
header {
  align-items: center;
  gap: 4px;
  margin-bottom: 24px;
}
h1,
.brand,
.code {
  font: 600 1.75rem/1.2 Fraunces, Georgia, serif;
}
.brand,
.code {
  color: var(--accent);
}
.code {
  letter-spacing: 0.12em;
  user-select: all;
}
.card {
  width: 100%;
  padding: 20px;
  border: 1px solid var(--border);
  border-radius: 18px;
  background: var(--card);
}
.label {
  color: var(--text-muted);
  font-size: 0.75rem;
  font-weight: 700;
  letter-spacing: 0.12em;
  text-transform: uppercase;
}
.secondary {
  color: var(--text-muted);
  font-size: 0.875rem;
}
.button {
  padding: 14px 16px;
  border: 1px solid var(--accent-border);
  border-radius: 12px;
  color: var(--accent);
  font-weight: 700;
  text-decoration: none;
}
.button.primary {
  border-color: var(--primary);
  background: var(--primary);
  color: var(--on-primary);
}
.button:active {
  opacity: 0.8;
}
