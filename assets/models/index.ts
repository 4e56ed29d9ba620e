import backing from './backing.onnx';
import live from './live.onnx';
import mouth from './mouth.onnx';
import separator from './separator.onnx';

export const MODEL_ASSETS = { backing, live, mouth, separator };
