declare module '*.woff2' {
  const url: string;
  export default url;
}

// An asset is an address in a browser, and a number that expo-asset takes on a phone.
declare module '*.wasm' {
  const asset: string;
  export default asset;
}

declare module '*.pfb' {
  const asset: string;
  export default asset;
}

declare module '*.ttf' {
  const asset: string;
  export default asset;
}

declare module '*.worker.min.mjs' {
  const url: string;
  export default url;
}

declare module 'pdfjs-dist/legacy/build/pdf.worker.mjs';
