// Metro turns an imported file into a number that expo-asset resolves.
declare module '*.onnx' {
  const asset: number;
  export default asset;
}
declare module '*.m4a' {
  const asset: number;
  export default asset;
}
declare module '*.jpg' {
  const asset: number;
  export default asset;
}
declare module '*.txt' {
  const asset: number;
  export default asset;
}
