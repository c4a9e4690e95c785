appId: com.ridgepace.app
name: A sign-in link starts the app and reaches the server
---
- launchApp:
    clearState: true
- stopApp
- openLink: ridgepace://sign-in?token=unknown
# iOS asks before it opens a custom scheme for the first time.
- tapOn: {text: Open, optional: true}
- extendedWaitUntil:
    visible: This link has expired.*
    timeout: 60000
