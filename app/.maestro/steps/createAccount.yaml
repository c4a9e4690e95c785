# Ends on the empty Home screen of a new account.
appId: com.ridgepace.app
---
- launchApp:
    clearState: true
    clearKeychain: true
- extendedWaitUntil:
    visible: Create account
    timeout: 60000
- tapOn: Create account
# A visible password keeps iOS from offering a generated one.
- tapOn: Show password
- runFlow:
    file: fillField.yaml
    env:
      LABEL: Email
      VALUE: maestro-${Date.now()}@ridgepace.test
- pressKey: Enter
- inputRandomText:
    length: 16
- pressKey: Enter
- assertVisible: About you
- tapOn: Continue
- tapOn: Skip
- assertVisible: Add your first race
