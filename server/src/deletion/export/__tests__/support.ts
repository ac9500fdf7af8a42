import { dataExportApi } from '@lamppost/core';
import { strFromU8, unzipSync } from 'fflate';

export async function packedFor(server, runner) {
  const { id } = await runner.call(dataExportApi.request);
  await server.jobsDone();
  return { params: { id } };
}

export async function exportOf(server, runner) {
  const { rawPayload } = await runner.send(dataExportApi.file, await packedFor(server, runner));
  const files = unzipSync(rawPayload);
  const paths = Object.keys(files);
  const text = (path) => strFromU8(files[path]);
  return {
    files,
    text,
    json: (path) => JSON.parse(text(path)),
    under: (folder) => paths.filter((path) => path.startsWith(folder)),
    everything: paths.map(text).join('\n'),
  };
}
