:root {
  --background: #f6f4f0;
  --surface: #fff;
  --outline: #e4e0d8;
  --text: #14131a;
  --secondary-text: #4d4b59;
  --primary: #3a37a8;
  --success: #17603a;
  --success-container: #e1f3e7;
  --warning: #7a4a00;
  --warning-container: #fdf0d2;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #13141b;
    --surface: #1c1e28;
    --outline: #333746;
    --text: #f2f2f7;
    --secondary-text: #b4b6c6;
    --primary: #aba8ff;
    --success: #8fdcae;
    --success-container: #173525;
    --warning: #f5cb72;
    --warning-container: #3e2f0d;
  }
}

* { box-sizing: border-box; margin: 0; }

body {
  display: grid;
  grid-template-columns: minmax(0, 28rem);
  place-content: center;
  gap: 20px;
  min-height: 100vh;
  padding: 20px;
  background: var(--background);
  color: var(--text);
  font: 1rem/1.4 Roboto, system-ui, sans-serif;
  overflow-wrap: anywhere;
}

main {
  overflow: hidden;
  border: 1px solid var(--outline);
  border-radius: 24px;
  background: var(--surface);
  box-shadow: 0 12px 32px rgb(20 19 26 / 8%);
}

header { padding: 32px 24px 24px; text-align: center; }
h1 { margin: 8px 0 4px; font-size: 1.5rem; }
.verified { background: var(--success-container); color: var(--success); }
.refused { background: var(--warning-container); color: var(--warning); }

.status { width: 56px; fill: currentColor; }
.status path { fill: none; stroke: var(--surface); stroke-width: 4.5; stroke-linecap: round; stroke-linejoin: round; }

dl { padding: 8px 24px; }
dt { padding-top: 12px; color: var(--secondary-text); font-size: 0.8125rem; }
dd { padding-bottom: 12px; font-weight: 600; }
dd + dt { border-top: 1px solid var(--outline); }
.holder { color: var(--primary); font-size: 1.5rem; }

footer { display: flex; align-items: center; justify-content: center; gap: 6px; color: var(--primary); font-weight: 700; }
footer svg { width: 28px; fill: currentColor; }
