@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}
@font-face {
  font-family: IBMPlexSansArabic-Regular;
  src: url('@expo-google-fonts/ibm-plex-sans-arabic/400Regular/IBMPlexSansArabic_400Regular.ttf');
}
@font-face {
  font-family: IBMPlexSansArabic-SemiBold;
  src: url('@expo-google-fonts/ibm-plex-sans-arabic/600SemiBold/IBMPlexSansArabic_600SemiBold.ttf');
}
@font-face {
  font-family: IBMPlexSansArabic-Bold;
  src: url('@expo-google-fonts/ibm-plex-sans-arabic/700Bold/IBMPlexSansArabic_700Bold.ttf');
}

html,
body,
#app {
  height: 100%;
  margin: 0;
}
#app {
  display: flex;
  overflow: hidden;
}
* {
  scrollbar-width: none;
}

#app:has(> aside) {
  gap: 40px;
  align-items: center;
  justify-content: center;
  color: darkslategray;
  background: lavender;
  font:
    15px/1.5 system-ui,
    sans-serif;
}
#app > iframe {
  width: 390px;
  height: min(844px, 100% - 48px);
  border: 10px solid black;
  border-radius: 44px;
  background: white;
}
#app > aside {
  width: 320px;
  max-height: 100%;
  overflow: auto;
}
aside h2 {
  margin-block: 20px 6px;
  font-size: 13px;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}
aside dt {
  font: 700 17px monospace;
  user-select: all;
}
aside dd {
  margin: 0 0 8px;
}
aside label,
aside output {
  display: block;
}
aside output {
  padding: 12px;
  border-radius: 12px;
  background: white;
}
