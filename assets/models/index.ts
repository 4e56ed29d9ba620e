import backing from './backing.onnx';
import live from './live.onnx';
import loudness from './loudness.onnx';
import mouth from './mouth.onnx';
import separator from './separator.onnx';

export const MODEL_ASSETS = { backing, live, loudness, mouth, separator };
