/** The end-to-end API seeds the demo firm on request, since most runs do not need it. */
export const SEED_DEMO_FIRM_PATH = '/dev/demo-firm';

export function getPreviewOrigin(): string {
  const baseUrl = process.env.E2E_BASE_URL;
  if (!baseUrl) {
    throw new Error('E2E_BASE_URL is not set: the preview has not started');
  }
  return new URL(baseUrl).origin;
}
