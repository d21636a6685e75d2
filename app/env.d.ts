/// <reference types="expo/types" />
/// <reference types="nativewind/types" />

declare module '*.svg' {
  const asset: number;
  export default asset;
}
