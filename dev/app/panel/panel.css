body {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  justify-content: center;
  gap: 32px;
  margin: 0;
  padding: 24px;
  background: #dfe3dd;
  color: #131a17;
  font: 14px/1.4 Archivo-Regular;
}
#phone {
  position: sticky;
  top: 24px;
  width: 390px;
  height: min(844px, 100vh - 68px);
  border: 10px solid #0b0f0d;
  border-radius: 32px;
  background: #f5f6f3;
}
#panel {
  flex: 1 1 320px;
  max-width: 760px;
  columns: 320px;
}
section {
  display: grid;
  gap: 8px;
  margin-bottom: 12px;
  padding: 16px;
  border-radius: 16px;
  background: #fff;
  break-inside: avoid;
  overflow-wrap: anywhere;
}
h2,
p,
ul {
  margin: 0;
}
h2 {
  font: 16px Archivo-ExtraBold;
}
ul {
  padding-left: 18px;
}
a {
  color: #0a6b4a;
}
.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}
button,
select {
  padding: 7px 12px;
  border: 1px solid #76827b;
  border-radius: 16px;
  background: #f5f6f3;
  color: inherit;
  font: inherit;
  cursor: pointer;
}
button:disabled {
  opacity: 0.5;
  cursor: progress;
}
[role='status'] {
  padding: 8px 12px;
  border-radius: 8px;
  background: #e3f1ea;
}
[role='alert'] {
  color: #b3261e;
}
@media (max-width: 820px) {
  body {
    padding: 0;
  }
  #phone {
    position: static;
    width: 100%;
    height: 100vh;
    border: 0;
    border-radius: 0;
  }
}
