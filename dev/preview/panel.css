:root {
  color-scheme: light dark;
  --page: light-dark(#dde4ee, #05080f);
  --surface: light-dark(#fff, #151e2e);
  --border: light-dark(#cbd5e1, #33415a);
  --text: light-dark(#0f172a, #f1f5f9);
  --muted: light-dark(#5b6b82, #93a3ba);
  --primary: light-dark(#0e7bb0, #5cc0f0);
}

body {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 28px;
  height: 100vh;
  margin: 0;
  background: var(--page);
  color: var(--text);
  font: 13px Inter-Regular;
  accent-color: var(--primary);
}

iframe {
  flex: none;
  width: 390px;
  height: min(844px, 100vh - 36px);
  border: 8px solid light-dark(#0f172a, #33415a);
  border-radius: 48px;
}

aside {
  display: flex;
  flex-direction: column;
  gap: 10px;
  width: 350px;
  height: min(860px, 100vh - 20px);
  overflow-y: auto;
}

section {
  display: flex;
  flex-direction: column;
  gap: 7px;
  padding: 12px 14px;
  border-radius: 14px;
  background: var(--surface);
}
section:last-child {
  flex: 1;
  min-height: 120px;
  overflow-y: auto;
}

h2,
small {
  margin: 0;
  color: var(--muted);
  font: 11px Inter-Bold;
  letter-spacing: 0.05em;
  text-transform: uppercase;
}

label,
.row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
}

button,
select,
input[type='text'] {
  box-sizing: border-box;
  width: 180px;
  padding: 5px 8px;
  border: 1px solid var(--border);
  border-radius: 8px;
  background: var(--surface);
  color: inherit;
  font: inherit;
}

button {
  width: 100%;
  color: var(--primary);
  font-family: Inter-SemiBold;
  cursor: pointer;
}

.event {
  display: grid;
  gap: 2px;
  padding: 8px 10px;
  color: inherit;
  font-family: Inter-Regular;
  text-align: left;
  white-space: pre-line;
  overflow-wrap: anywhere;
}
.event:disabled {
  cursor: default;
}
.event b {
  font: 13px Inter-SemiBold;
}
