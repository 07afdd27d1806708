@font-face {
  font-family: 'Inter-Regular';
  src: url('../../assets/fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: 'Inter-Medium';
  src: url('../../assets/fonts/Inter-Medium.ttf');
}
@font-face {
  font-family: 'Inter-SemiBold';
  src: url('../../assets/fonts/Inter-SemiBold.ttf');
}
@font-face {
  font-family: 'Inter-Bold';
  src: url('../../assets/fonts/Inter-Bold.ttf');
}
@font-face {
  font-family: 'B612Mono-Regular';
  src: url('../../assets/fonts/B612Mono-Regular.ttf');
}
@font-face {
  font-family: 'MaterialDesignIcons';
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  background: #0a0f16;
}
#root {
  display: flex;
}

.desktop {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 32px;
  background: #222b36;
  color: #dde5ee;
  font: 13px Inter-Regular;
  color-scheme: dark;
}
.desktop iframe {
  border: 0;
  border-radius: 24px;
  box-shadow: 0 0 0 8px #05080c;
  transform-origin: top left;
}

.controls {
  box-sizing: border-box;
  width: 320px;
  max-height: 100%;
  padding: 16px 8px;
  overflow-y: auto;
}
.controls h2 {
  margin: 16px 0 8px;
  color: #93a3b6;
  font: 12px Inter-SemiBold;
  letter-spacing: 0.6px;
  text-transform: uppercase;
}
.controls label {
  display: flex;
  align-items: center;
  justify-content: space-between;
}
.controls button,
.controls select {
  margin: 0 4px 4px 0;
  padding: 6px 10px;
  border: 1px solid #3b4c60;
  border-radius: 8px;
  background: #131b26;
  color: inherit;
  font: inherit;
  cursor: pointer;
}
.controls select {
  width: 150px;
}
.controls button[aria-pressed='true'] {
  border-color: #6cc0ee;
  color: #6cc0ee;
}
.controls pre {
  margin: 0 0 8px;
  font: 11px B612Mono-Regular;
  white-space: pre-wrap;
}
