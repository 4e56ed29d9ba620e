import backing from './backing.onnx';
import beats from './beats.onnx';
import live from './live.onnx';
import loudness from './loudness.onnx';
import mouth from './mouth.onnx';
import separator from './separator.onnx';

export const MODEL_ASSETS = { backing, beats, live, loudness, mouth, separator };
