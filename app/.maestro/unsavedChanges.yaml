appId: com.ridgepace.app
name: Leaving a filled form or sheet asks first
---
- runFlow: steps/createAccount.yaml
- tapOn: Add your first race
- runFlow:
    file: steps/fillField.yaml
    env:
      LABEL: Race name
      VALUE: Forest Trail
- pressKey: Enter
- runFlow:
    when:
      platform: Android
    commands:
      - back
- runFlow:
    when:
      platform: iOS
    commands:
      - swipe:
          start: 1%, 50%
          end: 90%, 50%
- tapOn: Keep editing
- assertVisible: Save race
- tapOn: Back
- tapOn: Discard

# Discarding closes the question and the sheet together. The screen below must respond afterwards.
- tapOn: Profile
- scrollUntilVisible:
    element:
      text: Mental log.*
    centerElement: true
- tapOn: Mental log.*
- tapOn: Add entry
- runFlow:
    file: steps/fillField.yaml
    env:
      LABEL: Note
      VALUE: Slept badly
- assertVisible: Save entry
- tapOn: Close
- tapOn: Discard
- tapOn: Add entry
- assertVisible: Save entry
