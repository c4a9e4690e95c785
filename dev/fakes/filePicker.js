/** Returns the files passed to `queueFiles`, each `{name, bytes}`, or else those of `chooseFiles`. */
export function createFakeFilePicker({chooseFiles}) {
  const selections = [];
  return {
    queueFiles: files =>
      selections.push(
        files.map(({name, bytes}) => ({
          name,
          sizeBytes: bytes.length,
          readBytes: async () => bytes,
        })),
      ),
    pickFiles: async (options = {}) => selections.shift() ?? chooseFiles?.(options) ?? [],
  };
}
