export const createDataView = bytes => new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
