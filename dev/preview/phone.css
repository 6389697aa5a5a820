html,
body,
#app {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#app {
  display: flex;
}

@font-face {
  font-family: Outfit-ExtraLight;
  font-weight: 200;
  src: url("../../assets/fonts/Outfit-ExtraLight.ttf");
}

@font-face {
  font-family: Outfit-Regular;
  font-weight: 400;
  src: url("../../assets/fonts/Outfit-Regular.ttf");
}

@font-face {
  font-family: Outfit-Medium;
  font-weight: 500;
  src: url("../../assets/fonts/Outfit-Medium.ttf");
}

@font-face {
  font-family: Outfit-SemiBold;
  font-weight: 600;
  src: url("../../assets/fonts/Outfit-SemiBold.ttf");
}

@font-face {
  font-family: MaterialDesignIcons;
  src: url("@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf");
}

/* A reminder, which a phone shows as a system notification. */
body > aside {
  position: fixed;
  inset: 8px 8px auto;
  padding: 16px;
  border-radius: 16px;
  background: #2b3133;
  color: #fff;
  font-family: sans-serif;
}

/* A phone aligns text by the layout direction, not by the text's own. */
[dir="auto"] {
  direction: inherit;
}

input:focus {
  outline: none;
}
