import { openFlatBuffer } from './flatBuffer.mjs';

// Field numbers and codes from TFLite's schema.fbs.
const MODEL = { version: 0, operatorCodes: 1, graphs: 2, buffers: 4 };
const GRAPH = { tensors: 0, inputs: 1, outputs: 2, operators: 3 };
const OPERATOR = { inputs: 1, outputs: 2 };
const TENSOR_SHAPE = 0;
const [FLOAT32, UINT8] = [0, 3];
const [CONV_2D, CAST] = [3, 53];
const CONV_2D_OPTIONS = 1;
const NO_DATA = 0;

const NOTICE = 'BlazePose by Google LLC (Apache-2.0), edited for Earned Time: see its notices.';

/** The operators that these tensors depend on, in their order. */
function operatorsFeeding(file, operators, tensors) {
  const needed = new Set(tensors);
  return operators.reduceRight((kept, operator) => {
    if (!file.readNumbers(operator, OPERATOR.outputs).some((out) => needed.has(out))) return kept;
    file.readNumbers(operator, OPERATOR.inputs).forEach((input) => needed.add(input));
    return [operator, ...kept];
  }, []);
}

/**
 * Makes a model take RGBA bytes, and drops every output but `keptOutputs`, with the operators that
 * only the others need. `black` is what the stock model takes for black; white is 1.
 */
export function editModel(bytes, { black, keptOutputs }) {
  const file = openFlatBuffer(bytes);
  const { root, readNumbers, readTables, writeBytes, writeList, writeTable } = file;
  const [graph] = readTables(root, MODEL.graphs);
  const codes = readTables(root, MODEL.operatorCodes);
  const buffers = readTables(root, MODEL.buffers);
  const tensors = readTables(graph, GRAPH.tensors);
  const text = (words) => writeBytes(Buffer.from(words));

  function addTensor(name, shape, type, values) {
    const data = values && writeBytes(Buffer.from(Float32Array.from(values).buffer));
    const buffer = data ? buffers.push(writeTable([data])) - 1 : NO_DATA;
    return tensors.push(writeTable([writeList(shape), type, buffer, text(name)])) - 1;
  }

  function operator(code, inputs, output, ...options) {
    const index = codes.push(writeTable([code])) - 1;
    return writeTable([index, writeList(inputs), writeList([output]), ...options]);
  }

  const [rgb] = readNumbers(graph, GRAPH.inputs);
  const rgbaShape = [...readNumbers(tensors[rgb], TENSOR_SHAPE).slice(0, 3), 4];
  const rgba = addTensor('rgba', rgbaShape, UINT8);
  const floats = addTensor('rgba_floats', rgbaShape, FLOAT32);
  // A convolution of one pixel scales each colour and leaves out the alpha.
  const scale = (1 - black) / 255;
  const scales = [0, 1, 2].flatMap((to) => [0, 1, 2, 3].map((from) => (from === to ? scale : 0)));
  const weights = addTensor('rgb_weights', [3, 1, 1, 4], FLOAT32, scales);
  const bias = addTensor('rgb_bias', [3], FLOAT32, [black, black, black]);
  const samePaddingAndSingleStrides = writeTable([0, 1, 1]);

  const outputs = keptOutputs.map((index) => readNumbers(graph, GRAPH.outputs)[index]);
  const operators = [
    operator(CAST, [rgba], floats),
    operator(CONV_2D, [floats, weights, bias], rgb, CONV_2D_OPTIONS, samePaddingAndSingleStrides),
    ...operatorsFeeding(file, readTables(graph, GRAPH.operators), outputs),
  ];
  const edited = writeTable([tensors, [rgba], outputs, operators].map(writeList));
  return file.save(
    writeTable([
      file.readNumber(root, MODEL.version),
      writeList(codes),
      writeList([edited]),
      text(NOTICE),
      writeList(buffers),
    ])
  );
}
