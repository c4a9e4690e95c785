appId: com.ridgepace.app
name: A live race continues after a restart and ends in an analysis
---
- runFlow: steps/createAccount.yaml
- runFlow: steps/addRace.yaml
- setLocation:
    latitude: 45.92
    longitude: 6.87
- scrollUntilVisible:
    element:
      text: Start live
- tapOn: Start live
- assertVisible: Abandon
- travel:
    points:
      - 45.92,6.87
      - 45.922,6.87
    speed: 4
- stopApp
- launchApp
# The banner above the tabs is one accessibility element.
- tapOn: .*Recording.*
- tapOn: Abandon
- tapOn: Abandon race
- assertVisible: Confirm result
- tapOn: Save result
- assertVisible: Edit result
