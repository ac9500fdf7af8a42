import { exportPreview } from '../../dev/testing/previewExport';

export default async function build() {
  if (!process.env.SKIP_BUILD) await exportPreview();
}
