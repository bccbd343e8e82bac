/* The id outranks the system font that react-native-web sets on each text element. */
#root,
#root * {
  font-family: "Inter Variable", sans-serif;
  scrollbar-width: none;
}

#root {
  display: flex;
  height: 100dvh;
  letter-spacing: -0.01em;
}

.phone {
  position: relative;
  display: flex;
  flex: 1;
  flex-direction: column;
  overflow: clip;
  min-width: 0;
  user-select: none;
}

.phone :is(input, textarea) {
  outline: none;
}

.status-bar,
.home-indicator {
  position: absolute;
  color: white;
  mix-blend-mode: difference;
  pointer-events: none;
}

.status-bar {
  top: 16px;
  left: 40px;
  font-weight: 600;
}

.home-indicator {
  bottom: 8px;
  left: calc(50% - 67px);
  width: 134px;
  height: 5px;
  border-radius: 3px;
  background: white;
}

.controls {
  display: none;
}

@media (min-width: 760px) {
  #root {
    align-items: center;
    justify-content: center;
    gap: 48px;
    background: #262b27;
  }

  .phone {
    flex: none;
    width: 390px;
    height: min(844px, 100dvh - 40px);
    border-radius: 48px;
    box-shadow:
      0 0 0 10px #050605,
      0 0 0 12px #4a524c;
  }

  .controls {
    display: grid;
    gap: 10px;
    width: 270px;
    color: #f5f7f5;
    font-size: 14px;
    color-scheme: dark;
  }

  .controls h1 {
    font-size: 20px;
    font-weight: 600;
  }

  .controls label {
    display: flex;
    align-items: center;
    justify-content: space-between;
  }

  .controls :is(select, input, a) {
    padding: 6px 10px;
    border-radius: 8px;
    background: #111312;
  }

  .controls :is(select, input) {
    width: 140px;
  }
}
