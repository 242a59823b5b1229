/** The dev server runs on the same machine as the bundler, whose host is `bundlerHostname`. */
export function getDevServerUrl(bundlerHostname: string): string {
  return `http://${bundlerHostname}:${process.env.EXPO_PUBLIC_SALBEI_DEV_PORT}`;
}
