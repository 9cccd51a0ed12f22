import { defineConfig } from '@hey-api/openapi-ts';

export default defineConfig({
  input: '../backend/openapi.json',
  output: 'services/api/generated',
  plugins: [
    { name: '@hey-api/client-axios', throwOnError: true },
    { name: '@hey-api/schemas', type: 'form' },
    '@hey-api/sdk',
    '@hey-api/typescript',
  ],
});
