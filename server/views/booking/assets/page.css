:root {
  --canvas: #f9fafb;
  --surface: #fff;
  --fill: #f3f4f6;
  --strong-fill: #ebebee;
  --text: #111827;
  --muted: #6b7280;
  --primary: #0f172a;
  --on-primary: #fff;
  --border: #e5e7eb;
  --danger: #dc2626;
  --link: #2563eb;
  --blue: #e0ebff;
  --red: #fee2e2;
  --green: #d9f5d6;
  --on-green: #2f9e44;
}
@media (prefers-color-scheme: dark) {
  :root {
    --canvas: #101010;
    --surface: #1f1f1f;
    --fill: #2c2c2e;
    --strong-fill: #323236;
    --text: #f3f4f6;
    --muted: #9ca3af;
    --primary: #e2e8f0;
    --on-primary: #0f172a;
    --border: #333338;
    --danger: #f87171;
    --link: #60a5fa;
    --blue: #17233d;
    --red: #3b1717;
    --green: #14301a;
    --on-green: #4ade80;
  }
}
* {
  box-sizing: border-box;
  min-width: 0;
  margin: 0;
}
body {
  padding: 24px 16px;
  background: var(--canvas);
  color: var(--text);
  font:
    1rem/1.375 -apple-system,
    Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
button,
input,
select {
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
}
a {
  color: inherit;
  text-decoration: none;
}
:focus-visible {
  outline: 2px solid var(--link);
  outline-offset: 2px;
}
main {
  display: grid;
  gap: 12px;
  max-width: 440px;
  margin: auto;
}
h1 {
  font-size: 1.625rem;
  line-height: 1.25;
  letter-spacing: -0.3px;
}
h2 {
  font-size: 1.0625rem;
  font-weight: 600;
}
header {
  padding: 0 4px;
}
footer {
  display: flex;
  justify-content: center;
  gap: 6px;
  margin-top: 18px;
  color: var(--muted);
  font-size: 0.8125rem;
}
small {
  display: block;
  font-size: 0.875rem;
}
.muted {
  color: var(--muted);
}
.icon {
  flex: none;
  width: 1.25em;
  height: 1.25em;
  fill: none;
  stroke: currentColor;
  stroke-width: 1.8;
  stroke-linecap: round;
  stroke-linejoin: round;
}
.owner,
.fact,
.row {
  display: flex;
  align-items: center;
  gap: 12px;
}
.owner {
  margin-bottom: 10px;
  color: var(--muted);
}
.avatar,
.status-icon {
  display: grid;
  flex: none;
  place-items: center;
  border-radius: 50%;
  aspect-ratio: 1;
}
.avatar {
  width: 40px;
  background: var(--blue);
  color: var(--text);
  font-weight: 600;
}
.fact {
  gap: 5px;
  min-height: 44px;
  margin-bottom: -8px;
  color: var(--muted);
  font-size: 0.875rem;
}
.card {
  padding: 16px 18px;
  border-radius: 28px;
  background: var(--surface);
  box-shadow: 0 1px 6px #0000000a;
}
.rows {
  padding-block: 2px;
}
.row + .row {
  border-top: 1px solid var(--border);
}
.row > .icon {
  color: var(--muted);
}
.row > p {
  padding: 12px 0;
}
.notice {
  padding: 16px 18px;
  border-radius: 22px;
  background: var(--red);
}
.notice:empty {
  display: none;
}
.status {
  display: grid;
  justify-items: center;
  gap: 6px;
  padding: 36px 20px;
  text-align: center;
  text-wrap: balance;
}
header.status {
  padding-bottom: 12px;
}
.status-icon {
  width: 64px;
  margin-bottom: 10px;
  background: var(--strong-fill);
  font-size: 24px;
}
.confirmed {
  background: var(--green);
  color: var(--on-green);
}
.button {
  display: grid;
  place-items: center;
  min-height: 52px;
  padding: 6px 18px;
  border-radius: 26px;
  background: var(--primary);
  color: var(--on-primary);
  font-weight: 600;
  text-align: center;
  cursor: pointer;
}
.button:active,
.button:disabled {
  opacity: 0.6;
}
.secondary {
  background: var(--strong-fill);
  color: var(--text);
}
.danger {
  background: var(--danger);
}
.confirmation {
  display: grid;
  gap: 12px;
  margin-top: 12px;
  text-align: center;
}
summary::-webkit-details-marker {
  display: none;
}
