html,
body,
#root {
  height: 100%;
  margin: 0;
}

html {
  color-scheme: light dark;
  -webkit-font-smoothing: antialiased;
}

.startup-hint {
  margin: auto;
  padding: 32px;
  font: 15px/22px 'Inter-Regular';
  text-align: center;
  animation: fade-in 0.3s 4s both;
}

@keyframes fade-in {
  from {
    opacity: 0;
  }
}
