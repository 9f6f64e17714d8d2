:root {
  --inset-top: 47px;
  --inset-bottom: 34px;
}

/* Short phones have a home button and no notch. */
@media (max-height: 700px) {
  :root {
    --inset-top: 20px;
    --inset-bottom: 0px;
  }

  .home-indicator {
    display: none;
  }
}

/* A page cannot set env(safe-area-inset-*), so the element that measures them gets the values. */
[style*='safe-area-inset-top'] {
  padding: var(--inset-top) 0 var(--inset-bottom) !important;
}

body {
  overflow: hidden;
}

#root {
  display: flex;
  flex-direction: column;
  overflow: clip;
}

/* A phone's scroll bars take no space, and its text fields have no focus ring. */
* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

/* react-native-web ignores `thumbColor` on a Switch that is on, and paints the thumb teal. */
div[style*='rgb(0, 150, 136)'] {
  background-color: white !important;
}

.status-bar,
.home-indicator,
.system-request {
  position: fixed;
  z-index: 100000;
  color: white;
  pointer-events: none;
}

.status-bar,
.home-indicator {
  mix-blend-mode: difference;
}

.status-bar {
  inset: 0 0 auto;
  display: flex;
  align-items: center;
  gap: 7px;
  height: var(--inset-top);
  padding: 0 7% 0 9%;
}

.status-bar::before {
  content: '9:41';
  flex: 1;
  font: 15px 'Inter-SemiBold';
}

.battery {
  width: 19px;
  height: 8px;
  padding: 1px;
  border: 1px solid #999;
  border-radius: 4px;
  background: white content-box;
}

.home-indicator {
  inset: auto calc(50% - 67px) 8px;
  height: 5px;
  border-radius: 3px;
  background: white;
}

.system-request {
  inset: calc(var(--inset-top) + 4px) 12px auto;
  padding: 12px 16px;
  border-radius: 16px;
  background: #2c2c2e;
  font: 13px/18px 'Inter-Regular';
  overflow-wrap: anywhere;
  animation: fade-in 0.3s 3s reverse both;
}

.system-request::before {
  content: attr(data-label);
  display: block;
  font-family: 'Inter-SemiBold';
}

.system-request::after {
  content: attr(data-content);
}
