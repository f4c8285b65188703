/// <reference types="expo/types" />

declare module "*.sql" {
  const script: string;
  export default script;
}

declare module "*.wasm" {
  const asset: number;
  export default asset;
}

declare module "*.pmtiles" {
  const asset: number;
  export default asset;
}

declare module "*.wav" {
  const asset: number;
  export default asset;
}

declare module "*.png" {
  const asset: number;
  export default asset;
}
