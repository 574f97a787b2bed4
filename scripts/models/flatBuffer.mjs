// Just enough of the FlatBuffers format to edit a TFLite file. A reference can only point forward,
// so new tables are written in front of the old file, which keeps its size behind them. A place is
// therefore a distance from the end, and does not change as the file grows.

const WORD = 4;
const DATA_ALIGNMENT = 16;

export function openFlatBuffer(original) {
  const file = Buffer.from(original);
  const parts = [file];
  let length = file.length;

  const int = (place) => file.readInt32LE(file.length - place);
  const follow = (place) => place - int(place);

  /** Null for a field that is left at its default. */
  function fieldOf(table, field) {
    const layout = file.length - table - int(table);
    const entry = WORD + 2 * field;
    const offset = entry < file.readUInt16LE(layout) ? file.readUInt16LE(layout + entry) : 0;
    return offset === 0 ? null : table - offset;
  }

  function itemsOf(table, field) {
    const list = follow(fieldOf(table, field));
    return Array.from({ length: int(list) }, (_, index) => list - WORD * (index + 1));
  }

  function readBytes({ place }, field) {
    const list = follow(fieldOf(place, field));
    return file.subarray(file.length - list + WORD).subarray(0, int(list));
  }

  function prepend(bytes) {
    parts.unshift(bytes);
    return (length += bytes.length);
  }

  /** Pads so that `size` more bytes would start at a multiple of `alignment` in the saved file. */
  function align(alignment, size = 0) {
    prepend(Buffer.alloc(-(length - file.length + size) & (alignment - 1)));
  }

  /** Each value is a number, or `{ place }` to refer to something. */
  function writeWords(values) {
    const start = length + WORD * values.length;
    const words = values.map((value, index) =>
      typeof value === 'number' ? value : start - WORD * index - value.place
    );
    return { place: prepend(Buffer.from(Int32Array.from(words).buffer)) };
  }

  return {
    root: { place: follow(file.length) },
    /** Zero for a field that is left out. */
    readNumber({ place }, field) {
      const at = fieldOf(place, field);
      return at === null ? 0 : int(at);
    },
    readNumbers: ({ place }, field) => itemsOf(place, field).map(int),
    readBytes,
    readTable: ({ place }, field) => ({ place: follow(fieldOf(place, field)) }),
    readTables: ({ place }, field) => itemsOf(place, field).map((at) => ({ place: follow(at) })),

    /** Rewrites an old table's bytes where they are, so `bytes` must not be longer. */
    shortenBytes(table, field, bytes) {
      bytes.copy(readBytes(table, field));
      file.writeInt32LE(bytes.length, file.length - follow(fieldOf(table.place, field)));
    },
    writeList: (values) => writeWords([values.length, ...values]),
    /** Takes a typed array. The zero after it is what a text must end in. */
    writeArray(values) {
      const bytes = Buffer.from(values.buffer, values.byteOffset, values.byteLength);
      align(DATA_ALIGNMENT, bytes.length + 1);
      prepend(Buffer.concat([bytes, Buffer.of(0)]));
      return writeWords([values.length]);
    },
    /** Takes the first fields in the schema's order. Each gets a word, whose first byte is its lowest. */
    writeTable(fields) {
      const offsets = fields.map((_, index) => WORD * (index + 1));
      const layout = Uint16Array.of(
        WORD + 2 * fields.length,
        WORD * (fields.length + 1),
        ...offsets
      );
      align(WORD, layout.byteLength);
      const layoutPlace = prepend(Buffer.from(layout.buffer));
      return writeWords([layoutPlace - length - WORD * (fields.length + 1), ...fields]);
    },
    save(root) {
      const identifier = file.readInt32LE(WORD);
      align(DATA_ALIGNMENT, 2 * WORD);
      writeWords([root, identifier]);
      return Buffer.concat(parts);
    },
  };
}
