import { dataExportApi, exportFileName, SECOND_MS, type DataExport } from '@lamppost/core';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useState } from 'react';
import { useServices } from '@/src/hooks/useServices';

const queryKey = ['export'];

export function useLatestExport(): UseQueryResult<DataExport | null> {
  const { api } = useServices();
  return useQuery({
    queryKey,
    queryFn: async () => (await api.call(dataExportApi.latest)).latest,
    staleTime: 0,
    refetchInterval: ({ state }) => (state.data?.state === 'building' ? SECOND_MS : false),
  });
}

export function useExportRequest(): UseMutationResult<void, Error, void> {
  const { api, queryClient } = useServices();
  return useMutation({
    async mutationFn() {
      await api.call(dataExportApi.request);
    },
    onSettled: () => queryClient.invalidateQueries({ queryKey }),
  });
}

/** Fetches the zip, and hands it to the share sheet, where the runner chooses a place for it. */
export function useExportDownload(): UseMutationResult<void, Error, DataExport> & {
  progress: number;
} {
  const { api, devices, queryClient } = useServices();
  const [progress, setProgress] = useState(0);
  const download = useMutation({
    async mutationFn(ready: DataExport) {
      const params = { id: ready.id };
      setProgress(0);
      const uri = await api.download(dataExportApi.file, exportFileName(ready), {
        params,
        onProgress: setProgress,
      });
      await devices.share.shareFile(uri, 'application/zip');
      // The runner has their file. If this fails, they are only offered it once more.
      await api.call(dataExportApi.markDownloaded, { params }).catch(() => undefined);
    },
    onSettled: () => queryClient.invalidateQueries({ queryKey }),
  });
  return { ...download, progress };
}
