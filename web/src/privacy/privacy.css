@import '../accountPage.css';

main {
  max-width: 680px;
}

h3 {
  margin: 8px 0 -8px;
  font-size: 1.0625rem;
  font-weight: 600;
}
