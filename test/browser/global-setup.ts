import type { TestProject } from 'vitest/node';

import { startPreviewServer } from '../../dev/automation/preview-server';

declare module 'vitest' {
  interface ProvidedContext {
    previewUrl: string;
  }
}

export default async function servePreview(project: TestProject) {
  const server = await startPreviewServer();
  project.provide('previewUrl', server.url);
  return server.close;
}
