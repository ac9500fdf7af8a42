import { exportPreview } from '../../dev/testing/previewExport';
import { startTool } from '../../dev/tools';

export default async function build() {
  if (process.env.SKIP_BUILD) return;
  await Promise.all([exportPreview(), startTool('website', ['next', 'build']).finished]);
}
