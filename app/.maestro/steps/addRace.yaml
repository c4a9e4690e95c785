# Goes from the empty Home screen to the screen of a 10 km race that takes place today.
appId: com.ridgepace.app
---
- tapOn: Add your first race
- runFlow:
    file: fillField.yaml
    env:
      LABEL: Race name
      VALUE: Forest Trail
- pressKey: Enter
- scrollUntilVisible:
    element:
      text: 10K
    centerElement: true
- tapOn: 10K
- runFlow:
    file: fillField.yaml
    env:
      LABEL: Elevation gain
      VALUE: '400'
# The keyboard is open, so this also checks that the footer stays above it.
- tapOn: Save race
- assertVisible: Edit race
