import { defineConfig } from '@hey-api/openapi-ts';

export default defineConfig({
  input: './server/openapi.json',
  output: 'src/protocol/generated',
  plugins: [
    { name: '@hey-api/client-axios', baseUrl: false, throwOnError: true },
    '@hey-api/typescript',
    // `client: false` makes the client a required argument, so that no request uses a global instance.
    { name: '@hey-api/sdk', client: false },
  ],
});
