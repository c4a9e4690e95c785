appId: com.ridgepace.app
name: A run is recorded in the background and saved with its track
---
- runFlow: steps/createAccount.yaml
- setLocation:
    latitude: 45.92
    longitude: 6.87
- tapOn: Training
- scrollUntilVisible:
    element:
      text: Start a free run
    centerElement: true
- tapOn: Start a free run
- assertVisible: Pause
- pressKey: Home
- travel:
    points:
      - 45.92,6.87
      - 45.922,6.87
    speed: 4
- launchApp:
    stopApp: false
- tapOn: Stop
- tapOn: Stop and save
- assertVisible: Outline of the route
