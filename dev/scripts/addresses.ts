export interface Addresses {
  apiPort: string;
  previewPort: string;
  apiUrl: string;
  previewUrl: string;
  optimizedBundleUrl: string;
}

/** PORT and PREVIEW_PORT override the defaults. The preview's default port follows that of the API. */
export function getAddresses(defaultApiPort: number): Addresses {
  const apiPort = process.env.PORT ?? String(defaultApiPort);
  const previewPort = process.env.PREVIEW_PORT ?? String(Number(apiPort) + 1);
  return {
    apiPort,
    previewPort,
    apiUrl: `http://127.0.0.1:${apiPort}`,
    previewUrl: `http://127.0.0.1:${previewPort}/dev/index.html?apiPort=${apiPort}`,
    optimizedBundleUrl: `http://127.0.0.1:${previewPort}/dev/main.bundle?platform=web&minify=false&dev=false`,
  };
}

/** Metro listens on loopback unless HOST is set, like the development server. */
export function buildMetroCommand({ previewPort }: Addresses): string {
  return `react-native start --config dev/metro.config.js --no-interactive --host ${process.env.HOST ?? '127.0.0.1'} --port ${previewPort}`;
}
