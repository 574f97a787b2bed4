import { openFlatBuffer } from './flatBuffer.mjs';

// Field numbers and codes from TFLite's schema.fbs.
const MODEL = { version: 0, operatorCodes: 1, graphs: 2, buffers: 4 };
const GRAPH = { tensors: 0, inputs: 1, outputs: 2, operators: 3 };
const OPERATOR = { code: 0, inputs: 1, outputs: 2, optionsType: 3, options: 4 };
const TENSOR = { shape: 0, type: 1, buffer: 2 };
const [BUILTIN_CODE, BUFFER_DATA, NO_BUFFER] = [0, 0, 0];
export const [FLOAT32, FLOAT16, INT32, UINT8] = [0, 1, 2, 3];
export const [ADD, CONV_2D, DEPTHWISE_CONV_2D, DEQUANTIZE] = [0, 3, 4, 6];
export const [MAX_POOL_2D, PAD] = [17, 34];

/**
 * A TFLite model's one graph, open for editing. A tensor is known by its number. Whatever still has
 * its `table` is saved as it was in the file.
 */
export function openGraph(bytes) {
  const file = openFlatBuffer(bytes);
  const { root, readNumber, readNumbers, readTables, writeArray, writeList, writeTable } = file;
  const readByte = (table, field) => readNumber(table, field) & 0xff;
  const [graph] = readTables(root, MODEL.graphs);
  const codes = readTables(root, MODEL.operatorCodes);
  const buffers = readTables(root, MODEL.buffers);
  const tensors = readTables(graph, GRAPH.tensors).map((table) => ({
    table,
    shape: readNumbers(table, TENSOR.shape),
    type: readByte(table, TENSOR.type),
    buffer: readNumber(table, TENSOR.buffer),
  }));
  const operators = readTables(graph, GRAPH.operators).map((table) => ({
    table,
    code: readByte(codes[readNumber(table, OPERATOR.code)], BUILTIN_CODE),
    inputs: readNumbers(table, OPERATOR.inputs),
    output: readNumbers(table, OPERATOR.outputs)[0],
  }));

  /** Narrowed weights go where the old ones were, or the file would hold both. */
  function writeBuffer({ buffer, data }) {
    if (!data) return buffer;
    if (buffer === NO_BUFFER) return buffers.push(writeTable([writeArray(data)])) - 1;
    file.shortenBytes(buffers[buffer], BUFFER_DATA, data);
    return buffer;
  }

  function writeTensor(tensor, number) {
    const { shape, type } = tensor;
    const name = writeArray(Buffer.from(`tensor_${number}`));
    const fields = [writeList(shape), type, writeBuffer(tensor), name];
    if (type !== UINT8) return writeTable(fields);
    // Each byte stands for itself: no range, a scale of 1 and a zero point of 0.
    const [none, scale, zeroPoint] = [Float32Array.of(), Float32Array.of(1), BigInt64Array.of(0n)];
    return writeTable([...fields, writeTable([none, none, scale, zeroPoint].map(writeArray))]);
  }

  /** It must be of a kind that the model has already, so every runtime that ran it still does. */
  function writeOperator(code, inputs, output, ...options) {
    const index = codes.findIndex((table) => readByte(table, BUILTIN_CODE) === code);
    const table = writeTable([index, writeList(inputs), writeList([output]), ...options]);
    return { table, code, inputs, output };
  }

  return {
    input: readNumbers(graph, GRAPH.inputs)[0],
    outputs: readNumbers(graph, GRAPH.outputs),
    operators,
    shapeOf: (tensor) => tensors[tensor].shape,
    makerOf: (tensor) => operators.find(({ output }) => output === tensor),
    dataOf: (tensor) =>
      tensors[tensor].data ?? file.readBytes(buffers[tensors[tensor].buffer], BUFFER_DATA),

    /** A constant needs its new bytes too. */
    narrow(tensor, axis, length, data) {
      const { shape, type, buffer } = tensors[tensor];
      tensors[tensor] = { shape: shape.with(axis, length), type, buffer, data };
    },
    /** `values` is a typed array, for a constant. */
    addTensor(shape, type, values) {
      const data = values && Buffer.from(values.buffer);
      return tensors.push({ shape, type, buffer: NO_BUFFER, data }) - 1;
    },
    /** The last argument is the schema's number for the options' type, then their first fields. */
    makeOperator: (code, inputs, output, [optionsType, ...fields] = []) =>
      writeOperator(
        code,
        inputs,
        output,
        ...(optionsType ? [optionsType, writeTable(fields)] : [])
      ),
    /** The same operator, with its options, on other tensors. */
    rewired: ({ table, code }, inputs, output) =>
      writeOperator(
        code,
        inputs,
        output,
        readByte(table, OPERATOR.optionsType),
        file.readTable(table, OPERATOR.options)
      ),
    replace: (operator, ...others) => operators.splice(operators.indexOf(operator), 1, ...others),

    /** Leaves only the operators that these tensors depend on. */
    dropAllBut(outputs) {
      const needed = new Set(outputs);
      for (let at = operators.length - 1; at >= 0; at--) {
        const { inputs, output } = operators[at];
        if (needed.has(output)) inputs.forEach((input) => needed.add(input));
        else operators.splice(at, 1);
      }
    },
    save(input, outputs, description) {
      const lists = [
        tensors.map((tensor, number) => tensor.table ?? writeTensor(tensor, number)),
        [input],
        outputs,
        operators.map(({ table }) => table),
      ];
      return file.save(
        writeTable([
          readNumber(root, MODEL.version),
          writeList(codes),
          writeList([writeTable(lists.map(writeList))]),
          writeArray(Buffer.from(description)),
          writeList(buffers),
        ])
      );
    },
  };
}
