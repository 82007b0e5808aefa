@font-face {
  font-family: Inter-Medium;
  src: url('../../src/assets/fonts/Inter-Medium.otf');
}
@font-face {
  font-family: Inter-SemiBold;
  src: url('../../src/assets/fonts/Inter-SemiBold.otf');
}
@font-face {
  font-family: Inter-ExtraBold;
  src: url('../../src/assets/fonts/Inter-ExtraBold.otf');
}
@font-face {
  font-family: Ionicons;
  src: url('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  background: #0f172a;
}

#root {
  display: flex;
  flex-direction: column;
}

/* As on a device, inputs draw their own focus border and scroll bars take no width. */
#root input,
#root textarea {
  outline: none;
}
#root * {
  scrollbar-width: none;
}

dialog {
  padding: 0;
  border: 0;
  background: none;
}
dialog::backdrop {
  background: rgb(2 6 23 / 60%);
}

.device-form {
  display: grid;
  gap: 16px;
  margin: auto;
  padding: 24px;
  border-radius: 24px;
  background: #1e293b;
  color: #f1f5f9;
  color-scheme: dark;
  font: 15px Inter-SemiBold;
}
.device-form label {
  display: grid;
  gap: 8px;
}
.device-form footer {
  display: flex;
  gap: 12px;
}
.device-form input,
.device-form button {
  flex: 1;
  min-height: 48px;
  padding: 0 16px;
  border: 0;
  border-radius: 12px;
  background: #334155;
  color: inherit;
  font: inherit;
}
.device-form button[type='submit'] {
  background: #5b5eef;
  color: #fff;
}
