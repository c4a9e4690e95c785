export const browserDeviceState = {
  get: key => JSON.parse(localStorage.getItem(`device/${key}`)) ?? undefined,
  set: (key, value) => localStorage.setItem(`device/${key}`, JSON.stringify(value ?? null)),
};

/** Opens the browser's file dialog and resolves to the file picker's result. */
export function chooseBrowserFiles({allowMultiple}) {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    multiple: allowMultiple,
    hidden: true,
  });
  document.body.append(input);
  return new Promise(resolve => {
    input.onchange = input.oncancel = () => {
      resolve(
        [...input.files].map(file => ({
          name: file.name,
          sizeBytes: file.size,
          readBytes: async () => new Uint8Array(await file.arrayBuffer()),
          readRange: async (offset, length) =>
            new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
        })),
      );
      input.remove();
    };
    input.click();
  });
}

/** Rejects while the control panel has taken the phone offline. */
export async function assertServerReachable() {
  const response = await fetch('/api/health');
  if (!response.ok) throw new Error(`GET /api/health answered ${response.status}.`);
}
