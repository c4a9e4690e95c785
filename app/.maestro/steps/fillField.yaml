# LABEL matches the caption above the input first, and then the input itself.
appId: com.ridgepace.app
---
- scrollUntilVisible:
    element:
      text: ${LABEL}
      index: 1
    centerElement: true
- tapOn:
    text: ${LABEL}
    index: 1
- inputText: ${VALUE}
